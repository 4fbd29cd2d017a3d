/** Percent-encodes each segment, since `encodeURI` would leave "#" and "?" to cut the path short. */
export function toFileUrl(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** The file storage, over `@dr.pogodin/react-native-fs`. Paths are absolute and unencoded. */
export function createFiles(fileSystem) {
  const createParentDirectory = path => fileSystem.mkdir(path.slice(0, path.lastIndexOf('/')));

  return {
    documentsDirectory: fileSystem.DocumentDirectoryPath,
    cacheDirectory: fileSystem.CachesDirectoryPath,
    externalDirectory: fileSystem.ExternalDirectoryPath,
    externalCacheDirectory: fileSystem.ExternalCachesDirectoryPath,

    /** Returns the URI from which an image view or Skia loads `path`. */
    toUri: toFileUrl,

    exists: path => fileSystem.exists(path),

    /** `encoding` is 'utf8' or 'base64'. */
    async writeFile(path, contents, encoding) {
      await createParentDirectory(path);
      await fileSystem.writeFile(path, contents, encoding);
    },

    /** `targetPath` must not exist: iOS refuses to overwrite. */
    async copyFile(sourcePath, targetPath) {
      await createParentDirectory(targetPath);
      await fileSystem.copyFile(sourcePath, targetPath);
    },

    /** Returns the names in `directory`, or none if it does not exist. */
    async listNames(directory) {
      return (await fileSystem.exists(directory)) ? fileSystem.readdir(directory) : [];
    },

    /** Removes a file, or a directory with its contents. A missing path is not an error. */
    async removePath(path) {
      if (await fileSystem.exists(path)) {
        await fileSystem.unlink(path);
      }
    },
  };
}
