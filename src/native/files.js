import { FileSystem } from 'react-native-file-access';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { DATA_DIRECTORY, TEMPORARY_DIRECTORY } from './directories';
import { convertPathToUri } from './fileUri';

const APPEND_MARGIN_BYTE_COUNT = 1024 * 1024;

async function getFreeByteCount() {
  return (await FileSystem.df()).internal_free;
}

/** @returns {import('./interfaces').Files} */
export function createFiles() {
  return {
    dataDirectory: DATA_DIRECTORY,
    temporaryDirectory: TEMPORARY_DIRECTORY,
    getFreeByteCount,

    async createDirectory(path) {
      await FileSystem.mkdir(path);
    },

    async listNames(directory) {
      return (await FileSystem.exists(directory))
        ? FileSystem.ls(directory)
        : [];
    },

    async getSize(path) {
      return (await FileSystem.exists(path))
        ? (await FileSystem.stat(path)).size
        : null;
    },

    async readBytes(path, range) {
      const base64 = await (range
        ? FileSystem.readFileChunk(path, range.offset, range.length, 'base64')
        : FileSystem.readFile(path, 'base64'));
      return toByteArray(base64);
    },

    async writeBytes(path, bytes) {
      await FileSystem.writeFile(path, fromByteArray(bytes), 'base64');
    },

    async appendBytes(path, bytes) {
      // On a full disk appendFile raises an exception that crashes the app.
      const freeByteCount = await getFreeByteCount();
      if (freeByteCount < bytes.length + APPEND_MARGIN_BYTE_COUNT) {
        throw new Error(
          `freeByteCount=${freeByteCount} is too low to append byteCount=${bytes.length}`,
        );
      }
      await FileSystem.appendFile(path, fromByteArray(bytes), 'base64');
    },

    async move(sourcePath, targetPath) {
      // mv deletes the target first, even when the source is absent.
      if (await FileSystem.exists(targetPath)) {
        throw new Error(`targetPath=${targetPath} already exists`);
      }
      await FileSystem.mv(sourcePath, targetPath);
    },

    async remove(path) {
      try {
        await FileSystem.unlink(path);
      } catch (error) {
        // unlink reports an absent path and a failure with the same code.
        if (await FileSystem.exists(path)) {
          throw error;
        }
      }
    },

    createUploadPart: async (path, { name, type }) => ({
      uri: convertPathToUri(path),
      name,
      type,
    }),
  };
}
