import { concatBytes } from '@noble/hashes/utils.js';
import { openDB } from 'idb';
import { conditionsStore } from '../phone/deviceState';

const STORE_NAME = 'chunks';
const FREE_BYTE_COUNT = 32 * 1024 ** 3;

function getFileRange(path) {
  return IDBKeyRange.bound([path, 0], [path, Infinity]);
}

function getDirectoryRange(directory) {
  return IDBKeyRange.bound([`${directory}/`], [`${directory}/\uffff`]);
}

function assertFreeSpace(path) {
  if (conditionsStore.getState().isStorageFull) {
    throw new Error(`no space left on device for path=${path}`);
  }
}

async function findSize(store, path) {
  const lastChunk = await store.openCursor(getFileRange(path), 'prev');
  return lastChunk ? lastChunk.key[1] + lastChunk.value.length : null;
}

async function requireSize(store, path) {
  const size = await findSize(store, path);
  if (size === null) {
    throw new Error(`path=${path} does not exist`);
  }
  return size;
}

async function readRange(store, path, { offset = 0, length = Infinity } = {}) {
  await requireSize(store, path);
  const firstChunk = await store.openKeyCursor(
    IDBKeyRange.bound([path, 0], [path, offset]),
    'prev',
  );
  const chunks = await store.getAll(
    IDBKeyRange.bound(firstChunk.key, [path, offset + length]),
  );
  const start = offset - firstChunk.key[1];
  return concatBytes(...chunks).slice(start, start + length);
}

/**
 * Files in IndexedDB. A file is a series of chunks keyed by `[path, offset]`,
 * so an append costs the same at any file size. Directories are implicit.
 */
export async function createFiles() {
  const connection = await openDB('files', 1, {
    upgrade: created => created.createObjectStore(STORE_NAME),
  });

  async function runTransaction(operation) {
    const { store, done } = connection.transaction(STORE_NAME, 'readwrite');
    const [result] = await Promise.all([operation(store), done]);
    return result;
  }

  async function listPaths(directory) {
    const keys = await connection.getAllKeys(
      STORE_NAME,
      getDirectoryRange(directory),
    );
    return [...new Set(keys.map(([path]) => path))];
  }

  function readBytes(path, range) {
    return runTransaction(store => readRange(store, path, range));
  }

  async function readBlob(path, type) {
    return new Blob([await readBytes(path)], { type });
  }

  /** With `header`, also replaces the file's first chunk of the same length. */
  async function appendBytes(path, bytes, header) {
    assertFreeSpace(path);
    await runTransaction(async store => {
      await store.put(bytes.slice(), [path, await requireSize(store, path)]);
      if (header) {
        await store.put(header, [path, 0]);
      }
    });
  }

  return {
    dataDirectory: '/data',
    temporaryDirectory: '/temporary',
    createDirectory: async () => {},
    getSize: path => runTransaction(store => findSize(store, path)),
    appendBytes,
    listPaths,
    readBlob,
    readBytes,

    async listNames(directory) {
      const names = (await listPaths(directory)).map(
        path => path.slice(directory.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },

    async writeBytes(path, bytes) {
      assertFreeSpace(path);
      await runTransaction(async store => {
        await store.delete(getFileRange(path));
        await store.put(bytes.slice(), [path, 0]);
      });
    },

    move: (sourcePath, targetPath) =>
      runTransaction(async store => {
        if ((await findSize(store, targetPath)) !== null) {
          throw new Error(`targetPath=${targetPath} already exists`);
        }
        await store.put(await readRange(store, sourcePath), [targetPath, 0]);
        await store.delete(getFileRange(sourcePath));
      }),

    remove: path =>
      runTransaction(async store => {
        await store.delete(getFileRange(path));
        await store.delete(getDirectoryRange(path));
      }),

    getFreeByteCount: async () =>
      conditionsStore.getState().isStorageFull ? 0 : FREE_BYTE_COUNT,

    createUploadPart: async (path, { name, type }) =>
      new File([await readBytes(path)], name, { type }),
  };
}
