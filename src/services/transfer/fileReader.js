const WINDOW_BYTES = 256 * 1024;

/**
 * Random access to a file of `size` bytes. It keeps the last window in memory,
 * so that small consecutive reads do not each cross to native code.
 */
export function createFileReader(files, { path, size }) {
  let windowOffset = 0;
  let windowBytes = new Uint8Array(0);

  /** Resolves to fewer than `length` bytes at the end of the file. */
  async function readBytes(offset, length) {
    const endOffset = Math.min(offset + length, size);
    if (endOffset <= offset) {
      return new Uint8Array(0);
    }
    if (
      offset < windowOffset ||
      endOffset > windowOffset + windowBytes.length
    ) {
      windowBytes = await files.readBytes(path, {
        offset,
        length: Math.max(length, WINDOW_BYTES),
      });
      windowOffset = offset;
    }
    return windowBytes.subarray(
      offset - windowOffset,
      endOffset - windowOffset,
    );
  }

  async function* iterateChunks({ offset = 0, length = size, chunkBytes }) {
    for (let start = 0; start < length; start += chunkBytes) {
      yield await readBytes(
        offset + start,
        Math.min(chunkBytes, length - start),
      );
    }
  }

  return { size, readBytes, iterateChunks };
}

export const createDataView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const startsWithBytes = (bytes, prefix) =>
  prefix.every((byte, index) => bytes[index] === byte);
