import { createHash } from 'node:crypto';
import {
  createReadStream,
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { E2E_PORT, ROOT_DIRECTORY, runCommand } from '../../dev/scripts/environment';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/browser/dist');
const FINGERPRINT_PATH = path.join(OUTPUT_DIRECTORY, 'fingerprint');
const SOURCE_DIRECTORIES = ['assets', 'dev', 'src'];
const NOT_BUNDLED = /\/(dist|\.expo|scripts|phone)\/|\.test\.tsx?$/;

const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

const isFile = (file: string) => statSync(file, { throwIfNoEntry: false })?.isFile();

function computeSourceFingerprint() {
  const hash = createHash('sha256').update(readFileSync('package-lock.json'));
  for (const directory of SOURCE_DIRECTORIES) {
    for (const name of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
      const file = path.join(directory, name);
      if (!NOT_BUNDLED.test(file) && isFile(file)) hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

function exportPreviewIfStale() {
  const fingerprint = computeSourceFingerprint();
  if (existsSync(FINGERPRINT_PATH) && readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint)
    return;
  runCommand('npx', [
    'expo',
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--max-workers',
    '2',
    'dev/browser',
  ]);
  writeFileSync(FINGERPRINT_PATH, fingerprint);
}

exportPreviewIfStale();

createServer((request, response) => {
  const requestedFile = path.join(
    OUTPUT_DIRECTORY,
    new URL(request.url!, 'http://localhost').pathname,
  );
  // Any other path is a route of the app.
  const file = isFile(requestedFile) ? requestedFile : path.join(OUTPUT_DIRECTORY, 'index.html');
  response.setHeader(
    'Content-Type',
    CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream',
  );
  createReadStream(file).pipe(response);
}).listen(E2E_PORT, '127.0.0.1');
