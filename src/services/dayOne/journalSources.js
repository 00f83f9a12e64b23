import { AppError } from '../../utils/AppError';
import { BACKUP_MAGIC } from '../backup/backupFile';
import { createFileReader, startsWithBytes } from '../transfer/fileReader';
import {
  iterateMemberChunks,
  iterateZipMembers,
  ZIP_MAGIC,
} from './zipArchive';

const MEGABYTE = 1024 * 1024;
/** Photos and other attachments do not count: they are never opened. */
const MAX_JSON_BYTES = 1024 * MEGABYTE;
const MAX_SOURCE_COUNT = 1000;
/** Exports compress about 5 times, and a ZIP bomb about 1,000 times. */
const MAX_COMPRESSION_RATIO = 200;
const RATIO_EXEMPT_BYTES = 8 * MEGABYTE;
const CHUNK_BYTES = 64 * 1024;

/**
 * @typedef {object} JournalSource A JSON file that may hold a journal.
 * @property {string} fileName
 * @property {number} size
 * @property {() => AsyncIterable<Uint8Array>} iterateChunks
 */

const getBaseName = path => path.split(/[/\\]/).at(-1);

/** macOS adds `__MACOSX/._Journal.json` and the like when it makes an archive. */
function isJournalPath(path) {
  return (
    /\.json$/i.test(path) &&
    !path.startsWith('__MACOSX/') &&
    !getBaseName(path).startsWith('._')
  );
}

const sumSizes = sizes => sizes.reduce((total, size) => total + size, 0);

function assertWithinLimits({ sourceCount, size, storedSize }) {
  const maxSize = Math.min(
    MAX_JSON_BYTES,
    Math.max(RATIO_EXEMPT_BYTES, storedSize * MAX_COMPRESSION_RATIO),
  );
  if (size > maxSize || sourceCount > MAX_SOURCE_COUNT) {
    throw new AppError(
      'import_too_large',
      `size=${size} exceeds maxSize=${maxSize}, or sourceCount=${sourceCount} exceeds ${MAX_SOURCE_COUNT}`,
    );
  }
}

async function listZipSources(reader, task) {
  const members = [];
  for await (const member of iterateZipMembers(reader)) {
    if (isJournalPath(member.name) && members.push(member) > MAX_SOURCE_COUNT) {
      break;
    }
    await task.yieldOrCancel();
  }
  const compressedSize = sumSizes(members.map(item => item.compressedSize));
  assertWithinLimits({
    sourceCount: members.length,
    size: sumSizes(members.map(member => member.size)),
    // Members can share their bytes.
    storedSize: Math.min(compressedSize, reader.size),
  });
  return members.map(member => ({
    fileName: getBaseName(member.name),
    size: member.size,
    iterateChunks: () => iterateMemberChunks(reader, member),
  }));
}

/**
 * The JSON files of a picked `file`, which is a ZIP archive or one JSON file.
 *
 * @returns {Promise<JournalSource[]>}
 */
export async function listJournalSources(files, file, task) {
  const reader = createFileReader(files, file);
  const opening = await reader.readBytes(0, BACKUP_MAGIC.length);
  if (startsWithBytes(opening, BACKUP_MAGIC)) {
    throw new AppError('import_is_backup', 'The file is a Hushleaf backup');
  }
  if (startsWithBytes(opening, ZIP_MAGIC)) {
    return listZipSources(reader, task);
  }
  const { name: fileName, size } = file;
  assertWithinLimits({ sourceCount: 1, size, storedSize: size });
  const iterateChunks = () => reader.iterateChunks({ chunkBytes: CHUNK_BYTES });
  return [{ fileName, size, iterateChunks }];
}
