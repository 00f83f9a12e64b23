// The container of a backup: a header and encrypted frames.
// docs/backup-and-import.md specifies it.
import CRC32 from 'crc-32';
import { AppError } from '../../utils/AppError';
import { concatBytes, encodeUtf8 } from '../../utils/bytes';
import { SALT_BYTES } from '../crypto/bulkCipher';
import {
  createDataView,
  createFileReader,
  startsWithBytes,
} from '../transfer/fileReader';
import { CODE_LENGTH, normalizeRecoveryCode } from './recoveryCode';

export const BACKUP_MAGIC = encodeUtf8('HUSHLEAF');

const FORMAT_VERSION = 1;
const UINT32_BYTES = 4;
const CODE_CHECK_BYTES = 32;
const VERSION_OFFSET = BACKUP_MAGIC.length;
const SALT_OFFSET = VERSION_OFFSET + UINT32_BYTES;
const CODE_CHECK_OFFSET = SALT_OFFSET + SALT_BYTES;
const CHECKSUM_OFFSET = CODE_CHECK_OFFSET + CODE_CHECK_BYTES;
const HEADER_BYTES = CHECKSUM_OFFSET + UINT32_BYTES;
const MAX_FRAME_BYTES = 4 * 1024 * 1024;

export const createDamageError = message =>
  new AppError('backup_damaged', message);

function encodeUint32(value) {
  const bytes = new Uint8Array(UINT32_BYTES);
  createDataView(bytes).setUint32(0, value);
  return bytes;
}

/** Checks what can be checked without the code. */
async function readHeader(reader) {
  const header = await reader.readBytes(0, HEADER_BYTES);
  if (!startsWithBytes(header, BACKUP_MAGIC)) {
    throw new AppError('backup_foreign', 'The file lacks the magic bytes');
  }
  // Without the checksum, a damaged header would pass for a wrong code.
  const checksum = CRC32.buf(header.subarray(0, CHECKSUM_OFFSET));
  if (
    header.length < HEADER_BYTES ||
    createDataView(header).getInt32(CHECKSUM_OFFSET) !== checksum
  ) {
    throw createDamageError('The header fails its checksum');
  }
  const version = createDataView(header).getUint32(VERSION_OFFSET);
  if (version !== FORMAT_VERSION) {
    throw new AppError(
      'backup_too_new',
      `version=${version} is not formatVersion=${FORMAT_VERSION}`,
    );
  }
  return header;
}

function getCodeKey(text) {
  const code = normalizeRecoveryCode(text);
  if (code.length !== CODE_LENGTH) {
    throw new AppError(
      'recovery_code_length',
      `length=${code.length} is not codeLength=${CODE_LENGTH}`,
      { length: code.length, expectedLength: CODE_LENGTH },
    );
  }
  return encodeUtf8(code);
}

export function createBackupFile({ files, bulkCipher, crypto }) {
  const deriveCodeCheck = (key, salt) =>
    crypto.deriveKey({ key, salt, info: 'hushleaf/backup-check' });

  const createFrameCipher = (key, header) =>
    bulkCipher.createChunkCipher(
      { key, purpose: 'backup', associatedData: header },
      header.subarray(SALT_OFFSET, CODE_CHECK_OFFSET),
    );

  /** Starts a file at `path`. Resolves to `writeFrame(plaintext, {isFinal})`. */
  async function createFrameWriter(path, code) {
    const key = getCodeKey(code);
    const salt = bulkCipher.generateSalt();
    const fields = concatBytes(
      BACKUP_MAGIC,
      encodeUint32(FORMAT_VERSION),
      salt,
      deriveCodeCheck(key, salt),
    );
    const header = concatBytes(fields, encodeUint32(CRC32.buf(fields)));
    const { encryptChunk } = createFrameCipher(key, header);
    await files.writeBytes(path, header);

    let index = 0;
    return function writeFrame(plaintext, { isFinal = false } = {}) {
      const ciphertext = encryptChunk(plaintext, { index: index++, isFinal });
      return files.appendBytes(
        path,
        concatBytes(encodeUint32(ciphertext.length), ciphertext),
      );
    };
  }

  async function readCiphertext(reader, offset) {
    const prefix = await reader.readBytes(offset, UINT32_BYTES);
    const length =
      prefix.length === UINT32_BYTES
        ? createDataView(prefix).getUint32(0)
        : Infinity;
    const startOffset = offset + UINT32_BYTES;
    if (length > MAX_FRAME_BYTES || startOffset + length > reader.size) {
      throw createDamageError(
        `offset=${offset} has no frame of length=${length}`,
      );
    }
    return reader.readBytes(startOffset, length);
  }

  /**
   * Yields each authenticated frame as `{plaintext, endOffset}`. It ends without
   * throwing only if the file is exactly what was written.
   */
  async function* iterateFrames(file, code) {
    const reader = createFileReader(files, file);
    const header = await readHeader(reader);
    const key = getCodeKey(code);
    const salt = header.subarray(SALT_OFFSET, CODE_CHECK_OFFSET);
    const storedCheck = header.subarray(CODE_CHECK_OFFSET);
    if (!startsWithBytes(storedCheck, deriveCodeCheck(key, salt))) {
      throw new AppError('recovery_code_wrong', 'The code fails its check');
    }
    const { decryptChunk } = createFrameCipher(key, header);

    let endOffset = HEADER_BYTES;
    let isFinal = false;
    for (let index = 0; !isFinal; index++) {
      const ciphertext = await readCiphertext(reader, endOffset);
      endOffset += UINT32_BYTES + ciphertext.length;
      isFinal = endOffset === file.size;
      let plaintext;
      try {
        plaintext = decryptChunk(ciphertext, { index, isFinal });
      } catch {
        throw createDamageError(`Frame index=${index} fails authentication`);
      }
      yield { plaintext, endOffset };
    }
  }

  return {
    createFrameWriter,
    iterateFrames,
    /** Throws unless `file` starts like a backup that this release can read. */
    async checkHeader(file) {
      await readHeader(createFileReader(files, file));
    },
  };
}
