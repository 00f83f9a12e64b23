import { createTimeSlice } from '../../utils/createTimeSlice';
import { SALT_BYTES, TAG_BYTES } from './bulkCipher';

const CHUNK_BYTES = 256 * 1024;

/** Encrypts a file chunk by chunk, in constant memory: salt, then chunks. */
export function createFileCipher({ files, bulkCipher }) {
  async function appendChunks(
    { sourcePath, targetPath },
    { startOffset, chunkBytes, transformChunk },
  ) {
    const size = await files.getSize(sourcePath);
    const chunkCount = Math.max(
      1,
      Math.ceil((size - startOffset) / chunkBytes),
    );
    const timeSlice = createTimeSlice();
    for (let index = 0; index < chunkCount; index++) {
      const chunk = await files.readBytes(sourcePath, {
        offset: startOffset + index * chunkBytes,
        length: chunkBytes,
      });
      const position = { index, isFinal: index === chunkCount - 1 };
      await files.appendBytes(targetPath, transformChunk(chunk, position));
      await timeSlice.yieldIfExpired();
    }
  }

  return {
    async encryptFile(context, paths) {
      const salt = bulkCipher.generateSalt();
      await files.writeBytes(paths.targetPath, salt);
      await appendChunks(paths, {
        startOffset: 0,
        chunkBytes: CHUNK_BYTES,
        transformChunk: bulkCipher.createChunkCipher(context, salt)
          .encryptChunk,
      });
    },

    async decryptFile(context, paths) {
      const salt = await files.readBytes(paths.sourcePath, {
        offset: 0,
        length: SALT_BYTES,
      });
      await files.writeBytes(paths.targetPath, new Uint8Array(0));
      await appendChunks(paths, {
        startOffset: SALT_BYTES,
        chunkBytes: CHUNK_BYTES + TAG_BYTES,
        transformChunk: bulkCipher.createChunkCipher(context, salt)
          .decryptChunk,
      });
    },
  };
}
