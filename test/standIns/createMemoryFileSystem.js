const getParentPath = path => path.slice(0, path.lastIndexOf('/'));
const createError = (code, path) => Object.assign(new Error(`${code}: path=${path}`), { code });

const MAX_NAME_BYTE_COUNT = 255;

function encodeContents(contents, encoding) {
  if (encoding !== 'base64') {
    return new TextEncoder().encode(contents);
  }
  const binary = atob(contents);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

/**
 * A stand-in for `@dr.pogodin/react-native-fs`, as strict as the stricter platform. `entries` is a Map
 * from path to bytes, or to null for a directory. `onChange(path)` is awaited after each change.
 */
export function createMemoryFileSystem(entries = new Map(), onChange = () => {}) {
  function assertExists(path) {
    if (!entries.has(path)) {
      throw createError('ENOENT', path);
    }
  }

  async function storeFile(path, bytes) {
    assertExists(getParentPath(path));
    if (new TextEncoder().encode(path.split('/').pop()).length > MAX_NAME_BYTE_COUNT) {
      throw createError('ENAMETOOLONG', path);
    }
    entries.set(path, bytes);
    await onChange(path);
  }

  return {
    entries,
    DocumentDirectoryPath: '/app/Documents',
    CachesDirectoryPath: '/app/Caches',
    ExternalDirectoryPath: '/external/app/files',
    ExternalCachesDirectoryPath: '/external/app/cache',

    exists: async path => entries.has(path),

    async mkdir(path) {
      for (
        let directory = path;
        directory && !entries.has(directory);
        directory = getParentPath(directory)
      ) {
        entries.set(directory, null);
        await onChange(directory);
      }
    },

    async readdir(directory) {
      assertExists(directory);
      const childPaths = [...entries.keys()].filter(path => getParentPath(path) === directory);
      return childPaths.map(path => path.slice(directory.length + 1));
    },

    writeFile: async (path, contents, encoding) =>
      storeFile(path, encodeContents(contents, encoding)),

    async copyFile(sourcePath, targetPath) {
      assertExists(sourcePath);
      if (entries.has(targetPath)) {
        throw createError('EEXIST', targetPath);
      }
      await storeFile(targetPath, entries.get(sourcePath));
    },

    async unlink(target) {
      assertExists(target);
      const paths = [...entries.keys()].filter(path => `${path}/`.startsWith(`${target}/`));
      paths.forEach(path => entries.delete(path));
      await Promise.all(paths.map(onChange));
    },
  };
}
