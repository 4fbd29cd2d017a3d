/**
 * A stand-in for `react-native-share`. `outcome` is 'success', 'dismiss', 'fail' or 'hang'. `calls`
 * holds the options of every call, and `onDeliver({ fileName, bytes })` is the receiving app.
 */
export function createShareStandIn(fileSystem, onDeliver) {
  const Share = {
    outcome: 'success',
    calls: [],

    async open(options) {
      Share.calls.push(options);
      // Like both platforms, this cuts the path at an unencoded "#" or "?" and decodes it once.
      const url = new URL(options.url);
      const path = decodeURIComponent(url.pathname);
      const bytes = fileSystem.entries.get(path);
      if (url.protocol !== 'file:' || !path.startsWith(`${fileSystem.CachesDirectoryPath}/`)) {
        throw new Error(`file is outside the internal cache: url=${options.url}`);
      }
      if (!bytes) {
        throw new Error(`file does not exist: url=${options.url}`);
      }

      if (Share.outcome === 'hang') {
        return new Promise(() => {});
      }
      if (Share.outcome === 'fail') {
        throw Object.assign(new Error('not_available'), { code: 'EUNSPECIFIED' });
      }
      if (Share.outcome === 'dismiss') {
        if (options.failOnCancel !== false) {
          throw new Error('User did not share');
        }
        return { success: false, dismissedAction: true, message: 'CANCELED' };
      }
      // The `filename` option is ignored for a file URL.
      await onDeliver({ fileName: path.split('/').pop(), bytes });
      return { success: true };
    },
  };
  return Share;
}
