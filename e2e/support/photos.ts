import { crc32, deflateSync } from 'node:zlib';

import type { Page } from '@playwright/test';

import type { TestUser } from './users';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

const PHOTO_COLORS = {
  amber: [245, 158, 11],
  brown: [161, 114, 78],
  green: [74, 160, 96],
  violet: [139, 92, 246],
};

function encodeUint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Creates a PNG that darkens from top to bottom. */
export function createPhotoFile(
  color: keyof typeof PHOTO_COLORS = 'amber',
  width = 640,
  height = 480,
) {
  const rows = Array.from({ length: height }, (_, rowIndex) => {
    const pixel = Buffer.from(
      PHOTO_COLORS[color].map((value) => value * (1 - rowIndex / height / 3)),
    );
    return Buffer.concat([Buffer.of(0), Buffer.alloc(width * 3, pixel)]);
  });
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Buffer.of(8, 2, 0, 0, 0),
  ]);
  const buffer = Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(rows))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
  return { name: `${color}.png`, mimeType: 'image/png', buffer };
}

type PhotoFile = ReturnType<typeof createPhotoFile>;

/** Runs `openPicker`, and answers the photo picker that it opens with `files`. */
export async function choosePhotos(
  page: Page,
  files: PhotoFile[],
  openPicker: () => Promise<void>,
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}

export async function uploadPhoto(user: TestUser, url: string, file = createPhotoFile()) {
  const form = new FormData();
  form.append('file', new Blob([file.buffer], { type: file.mimeType }), file.name);
  return (await user.api.post(url, form)).data;
}
