// The plaintext of a frame: one byte for its type, then its content.
import { z } from 'zod';
import { AppError } from '../../utils/AppError';
import { concatBytes, decodeJson } from '../../utils/bytes';
import { isTombstone, parseRecord } from '../records/recordSchemas';

const TYPE_BYTES = { records: 1, audio: 2, memo: 3, end: 4 };

const memoSchema = z.object({
  entryId: z.uuid(),
  fileExtension: z.enum(['aac', 'wav']),
  durationMs: z.number().nonnegative(),
  levels: z.array(z.number()),
});

const endSchema = z.object({
  createdAt: z.int(),
  localDate: z.iso.date(),
  omittedCount: z.int().nonnegative(),
});

function parseLiveRecord(fields) {
  const record = parseRecord(fields);
  if (isTombstone(record)) {
    throw new Error(`Record id=${record.id} is a tombstone`);
  }
  return record;
}

const CONTENT_PARSERS = {
  records: bytes => decodeJson(bytes).map(parseLiveRecord),
  audio: bytes => bytes,
  memo: bytes => memoSchema.parse(decodeJson(bytes)),
  end: bytes => endSchema.parse(decodeJson(bytes)),
};

/** @param {keyof typeof TYPE_BYTES} type */
export const encodeFrame = (type, bytes) =>
  concatBytes(Uint8Array.of(TYPE_BYTES[type]), bytes);

/** Returns `{type, content}`. */
export function decodeFrame(plaintext) {
  const type = Object.keys(TYPE_BYTES).find(
    name => TYPE_BYTES[name] === plaintext[0],
  );
  try {
    return { type, content: CONTENT_PARSERS[type](plaintext.subarray(1)) };
  } catch {
    // The frame is authentic, so a release with other rules wrote it.
    throw new AppError(
      'backup_too_new',
      `A frame of type=${plaintext[0]} fails validation`,
    );
  }
}
