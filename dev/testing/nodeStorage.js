import fs from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

// Synchronous calls keep a simulated kill exact: no write is left in flight.

export function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async name => items.get(name) ?? null,
    setItem: async (name, value) => {
      items.set(name, value);
    },
    removeItem: async name => {
      items.delete(name);
    },
    listNames: async () => [...items.keys()],
  };
}

function readRange(path, { offset, length }) {
  const descriptor = fs.openSync(path);
  const bytes = new Uint8Array(length);
  const byteCount = fs.readSync(descriptor, bytes, 0, length, offset);
  fs.closeSync(descriptor);
  return bytes.subarray(0, byteCount);
}

export function createNodeFiles(rootDirectory) {
  const files = {
    dataDirectory: `${rootDirectory}/data`,
    temporaryDirectory: `${rootDirectory}/temporary`,
    freeByteCount: 2 ** 33,
    createDirectory: async path => {
      fs.mkdirSync(path, { recursive: true });
    },
    listNames: async path => (fs.existsSync(path) ? fs.readdirSync(path) : []),
    getSize: async path =>
      fs.statSync(path, { throwIfNoEntry: false })?.size ?? null,
    readBytes: async (path, range) =>
      range ? readRange(path, range) : new Uint8Array(fs.readFileSync(path)),
    writeBytes: async (path, bytes) => fs.writeFileSync(path, bytes),
    appendBytes: async (path, bytes) => {
      fs.accessSync(path);
      fs.appendFileSync(path, bytes);
    },
    move: async (sourcePath, targetPath) => {
      fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL);
      fs.rmSync(sourcePath);
    },
    remove: async path => fs.rmSync(path, { recursive: true, force: true }),
    getFreeByteCount: async () => files.freeByteCount,
    createUploadPart: async (path, { name, type }) =>
      new File([fs.readFileSync(path)], name, { type }),
  };
  return files;
}

/** Under Jest, node:sqlite returns arrays of another realm, which libsodium rejects. */
function toLocalRow(row) {
  const localRow = { ...row };
  for (const [column, value] of Object.entries(row)) {
    if (ArrayBuffer.isView(value)) {
      localRow[column] = new Uint8Array(
        value.buffer,
        value.byteOffset,
        value.length,
      );
    }
  }
  return localRow;
}

export function createNodeDatabase(path) {
  let sqlite = null;

  function closeConnection() {
    sqlite?.close();
    sqlite = null;
  }

  return {
    path,
    closeConnection,
    async open() {
      const connection = new DatabaseSync(path);
      sqlite = connection;
      return {
        execute: async sql => connection.exec(sql),
        query: async (sql, parameters) =>
          Array.from(connection.prepare(sql).all(...parameters), toLocalRow),
        close: async () => closeConnection(),
      };
    },
    async remove() {
      fs.rmSync(path, { force: true });
      fs.rmSync(`${path}-journal`, { force: true });
    },
  };
}
