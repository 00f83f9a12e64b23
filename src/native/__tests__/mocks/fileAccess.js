// react-native-file-access on iOS (FileAccess.swift), in memory. Every failure
// has the code ERR.
import { Buffer } from 'node:buffer';

export const disk = {
  files: new Map(),
  directories: new Set(),
  freeByteCount: 1e9,

  reset() {
    disk.files.clear();
    disk.directories.clear();
    disk.freeByteCount = 1e9;
  },
};

export const Dirs = {
  CacheDir: '/container/Library/Caches',
  LibraryDir: '/container/Library',
};

const createError = message =>
  Object.assign(new Error(message), { code: 'ERR' });
const listPaths = () => [...disk.files.keys(), ...disk.directories];
const isWithin = (path, root) => path === root || path.startsWith(`${root}/`);
const hasPath = root => listPaths().some(path => isWithin(path, root));

function requirePath(path) {
  if (!hasPath(path)) {
    throw createError(`No such file '${path}'.`);
  }
}

function readFile(path) {
  requirePath(path);
  return disk.files.get(path);
}

export const FileSystem = {
  df: async () => ({ internal_free: disk.freeByteCount }),
  exists: async path => hasPath(path),
  stat: async path => ({ size: readFile(path).length }),
  readFile: async (path, encoding) => readFile(path).toString(encoding),
  readFileChunk: async (path, offset, length, encoding) =>
    readFile(path).toString(encoding, offset, offset + length),

  async mkdir(path) {
    disk.directories.add(path);
    return path;
  },

  async ls(directory) {
    requirePath(directory);
    const names = listPaths()
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1).split('/')[0]);
    return [...new Set(names)];
  },

  async writeFile(path, data, encoding) {
    disk.files.set(path, Buffer.from(data, encoding));
  },

  async appendFile(path, data, encoding) {
    const bytes = Buffer.from(data, encoding);
    if (bytes.length > disk.freeByteCount) {
      throw new Error('NSFileHandleOperationException terminates the app');
    }
    disk.files.set(path, Buffer.concat([readFile(path), bytes]));
  },

  // Resolves with the bytes read, whether or not they were written.
  async concatFiles(source, target) {
    const bytes = readFile(source);
    disk.files.set(
      target,
      Buffer.concat([
        disk.files.get(target) ?? Buffer.alloc(0),
        bytes.subarray(0, disk.freeByteCount),
      ]),
    );
    return bytes.length;
  },

  async mv(source, target) {
    disk.files.delete(target);
    disk.files.set(target, readFile(source));
    disk.files.delete(source);
  },

  async unlink(root) {
    requirePath(root);
    for (const path of listPaths().filter(each => isWithin(each, root))) {
      disk.files.delete(path);
      disk.directories.delete(path);
    }
  },
};
