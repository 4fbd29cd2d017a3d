import { MIN_CROP_PX } from '../measure/geometry';
import { decodeBitmap } from './bitmap';

const MAX_IMPORT_SIDE_PX = 4000;

/**
 * The stored images, over Skia. They are addressed by relative name, because the path of the app's
 * container can change when iOS updates or restores it.
 */
export function createImages(Skia, files) {
  const directory = `${files.documentsDirectory}/images`;

  function getPath(name) {
    if (!name) {
      throw new RangeError(`image name must not be empty: name=${name}`);
    }
    return `${directory}/${name}`;
  }

  async function decodeFile(path, maxSidePx) {
    // Skia does not reject when a file is missing.
    if (!(await files.exists(path))) {
      return null;
    }
    return decodeBitmap(Skia, await Skia.Data.fromURI(files.toUri(path)), maxSidePx);
  }

  const writeBitmap = (bitmap, name, format) =>
    files.writeFile(getPath(name), bitmap.encodeToBase64(format), 'base64');

  return {
    getUri: name => files.toUri(getPath(name)),
    hasImage: name => files.exists(getPath(name)),
    listNames: () => files.listNames(directory),
    copyImage: (name, copyName) => files.copyFile(getPath(name), getPath(copyName)),
    removeImage: name => files.removePath(getPath(name)),

    /** Resolves to a bitmap that the caller disposes of, or null if it is missing or unreadable. */
    loadBitmap: name => decodeFile(getPath(name)),

    savePng: (bitmap, name) => writeBitmap(bitmap, name, 'png'),

    /**
     * Stores a copy of `sourcePath`, which is left untouched, as `baseName` plus an extension.
     * Resolves to { name, width, height } or { refusal: 'unreadable' | 'tooSmall' }.
     */
    async importImage({ sourcePath, mimeType, baseName }) {
      const bitmap = await decodeFile(sourcePath, MAX_IMPORT_SIDE_PX).catch(() => null);
      if (!bitmap) {
        return { refusal: 'unreadable' };
      }
      try {
        const { width, height } = bitmap;
        if (Math.min(width, height) < MIN_CROP_PX) {
          return { refusal: 'tooSmall' };
        }
        const format = mimeType === 'image/jpeg' ? 'jpeg' : 'png';
        const name = `${baseName}.${format}`;
        if (format === 'jpeg' && !bitmap.isReduced) {
          // Encoding a JPEG again would add noise.
          await files.copyFile(sourcePath, getPath(name));
        } else {
          await writeBitmap(bitmap, name, format);
        }
        return { name, width, height };
      } finally {
        bitmap.dispose();
      }
    },
  };
}
