// Reads a ZIP file from its central directory (APPNOTE.TXT, section 4.3).
// fflate's own readers need the whole archive in memory or read all of it in
// order, and an export is mostly photos that the import never opens.
import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { AppError } from '../../utils/AppError';
import { decodeUtf8 } from '../../utils/bytes';
import { createDataView } from '../transfer/fileReader';

export const ZIP_MAGIC = Uint8Array.of(0x50, 0x4b);

const END = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END = { signature: 0x06064b50, length: 56 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const METHODS = { stored: 0, deflated: 8 };
/** Deflate expands at most 1,032 times, which bounds the output of one step. */
const INPUT_CHUNK_BYTES = 4096;

/**
 * @typedef {object} ZipMember
 * @property {string} name The path inside the archive.
 * @property {number} size
 * @property {number} compressedSize
 */

const createDamageError = message => new AppError('archive_damaged', message);

/** Little-endian fields, read as zero past the end of `bytes`. */
function createFields(bytes) {
  const view = createDataView(bytes);
  const getUint16 = offset =>
    offset + 2 <= bytes.length ? view.getUint16(offset, true) : 0;
  const getUint32 = offset =>
    getUint16(offset) + getUint16(offset + 2) * 2 ** 16;
  const getUint64 = offset =>
    getUint32(offset) + getUint32(offset + 4) * 2 ** 32;
  return { getUint16, getUint32, getUint64 };
}

async function readStructure(reader, offset, { signature, length }) {
  const fields = createFields(await reader.readBytes(offset, length));
  if (fields.getUint32(0) !== signature) {
    throw createDamageError(`offset=${offset} lacks signature=${signature}`);
  }
  return fields;
}

/** Resolves to the offset, length and member count of the central directory. */
async function locateDirectory(reader) {
  const tailOffset = Math.max(
    0,
    reader.size - MAX_COMMENT_BYTES - END.length - ZIP64_LOCATOR.length,
  );
  const tail = createFields(
    await reader.readBytes(tailOffset, reader.size - tailOffset),
  );
  let index = reader.size - tailOffset - END.length;
  while (index >= 0 && tail.getUint32(index) !== END.signature) {
    index--;
  }
  if (index < 0) {
    throw createDamageError('The end of central directory record is missing');
  }
  const locatorIndex = index - ZIP64_LOCATOR.length;
  if (
    locatorIndex < 0 ||
    tail.getUint32(locatorIndex) !== ZIP64_LOCATOR.signature
  ) {
    return {
      offset: tail.getUint32(index + 16),
      length: tail.getUint32(index + 12),
      memberCount: tail.getUint16(index + 10),
    };
  }
  const endOffset = tail.getUint64(locatorIndex + 8);
  const end = await readStructure(reader, endOffset, ZIP64_END);
  return {
    offset: end.getUint64(48),
    length: end.getUint64(40),
    memberCount: end.getUint64(32),
  };
}

/** Replaces each of `values` that overflowed with the next ZIP64 value. */
function applyZip64Values(values, extraBytes) {
  const extra = createFields(extraBytes);
  let offset = 0;
  while (
    offset < extraBytes.length &&
    extra.getUint16(offset) !== ZIP64_EXTRA_ID
  ) {
    offset += 4 + extra.getUint16(offset + 2);
  }
  let valueIndex = 0;
  return values.map(value =>
    value === ZIP64_MARKER
      ? extra.getUint64(offset + 4 + 8 * valueIndex++)
      : value,
  );
}

/** Yields each {@link ZipMember}. */
export async function* iterateZipMembers(reader) {
  const directory = await locateDirectory(reader);
  let offset = directory.offset;
  for (let index = 0; index < directory.memberCount; index++) {
    const header = await readStructure(reader, offset, CENTRAL_HEADER);
    const [nameLength, extraLength, commentLength] = [28, 30, 32].map(
      header.getUint16,
    );
    offset += CENTRAL_HEADER.length;
    const bytes = await reader.readBytes(offset, nameLength + extraLength);
    offset += nameLength + extraLength + commentLength;
    const [size, compressedSize, headerOffset] = applyZip64Values(
      [24, 20, 42].map(header.getUint32),
      bytes.subarray(nameLength),
    );
    yield {
      name: decodeUtf8(bytes.subarray(0, nameLength)),
      isEncrypted: header.getUint16(8) % 2 === 1,
      method: header.getUint16(10),
      checksum: header.getUint32(16),
      size,
      compressedSize,
      headerOffset,
    };
  }
  if (offset !== directory.offset + directory.length) {
    throw createDamageError(
      `The directory does not have memberCount=${directory.memberCount}`,
    );
  }
}

function createDecompressor({ isEncrypted, method }) {
  if (isEncrypted || !Object.values(METHODS).includes(method)) {
    throw new AppError(
      'archive_unsupported',
      `A member has isEncrypted=${isEncrypted} and method=${method}`,
    );
  }
  if (method === METHODS.stored) {
    return chunk => [chunk];
  }
  const outputs = [];
  const inflater = new Inflate(output => outputs.push(output));
  return function inflateChunk(chunk, isFinal) {
    try {
      inflater.push(chunk, isFinal);
    } catch {
      throw createDamageError('A member is not a deflate stream');
    }
    return outputs.splice(0);
  };
}

/** Yields the content of `member`, and never more than its declared size. */
export async function* iterateMemberChunks(reader, member) {
  const decompressChunk = createDecompressor(member);
  const header = await readStructure(reader, member.headerOffset, LOCAL_HEADER);
  const offset =
    member.headerOffset +
    LOCAL_HEADER.length +
    header.getUint16(26) +
    header.getUint16(28);
  const length = member.compressedSize;
  if (offset + length > reader.size) {
    throw createDamageError(
      `compressedSize=${length} passes the end of the file`,
    );
  }
  let inputCount = 0;
  let outputCount = 0;
  let checksum = 0;
  const range = { offset, length, chunkBytes: INPUT_CHUNK_BYTES };
  for await (const input of reader.iterateChunks(range)) {
    inputCount += input.length;
    for (const output of decompressChunk(input, inputCount === length)) {
      outputCount += output.length;
      if (outputCount > member.size) {
        throw createDamageError(`A member exceeds its size=${member.size}`);
      }
      checksum = CRC32.buf(output, checksum);
      yield output;
    }
  }
  // The library's checksum is signed.
  if ((checksum + 2 ** 32) % 2 ** 32 !== member.checksum) {
    throw createDamageError('A member fails its checksum');
  }
}
