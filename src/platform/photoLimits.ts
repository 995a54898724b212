const PHOTO_LONG_EDGE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

/** The factor, at most 1, that fits a photo's long edge into the upload limit. */
export function getPhotoScale({ width, height }: { width: number; height: number }): number {
  return Math.min(1, PHOTO_LONG_EDGE_PIXELS / Math.max(width, height));
}
