/**
 * Holds the one decoded image that the current step reads. Operations run in sequence, so no more
 * than two full-size bitmaps exist at once: the input and the output of the running one.
 */
export function createBitmapCache(images) {
  let cached = null;
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    // The caller handles the rejection; the queue continues.
    lastOperation = result.catch(() => {});
    return result;
  }

  function disposeCached() {
    cached?.bitmap.dispose();
    cached = null;
  }

  async function decodeIntoCache(name) {
    if (cached?.name !== name) {
      disposeCached();
      const bitmap = await images.loadBitmap(name);
      cached = bitmap && { name, bitmap };
    }
    return cached?.bitmap ?? null;
  }

  async function flattenIntoCache(sourceName, projection, targetName) {
    const source = await decodeIntoCache(sourceName);
    if (!source) {
      return null;
    }
    // The source is disposed of even if projecting it throws.
    cached = null;
    const bitmap = source.projectAndDispose(projection);
    cached = { name: targetName, bitmap };
    await images.savePng(bitmap, targetName);
    return bitmap;
  }

  return {
    /** Resolves to the bitmap, valid until another is requested, or null if it is unreadable. */
    loadBitmap: name => enqueueOperation(() => decodeIntoCache(name)),

    /** Stores the projection of `sourceName` as `targetName`, and resolves like `loadBitmap`. */
    flattenImage: (sourceName, projection, targetName) =>
      enqueueOperation(() => flattenIntoCache(sourceName, projection, targetName)),

    releaseBitmap: () => enqueueOperation(disposeCached),
  };
}
