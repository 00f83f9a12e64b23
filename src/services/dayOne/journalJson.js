import { JSONParser, TokenType } from '@streamparser/json';
import { AppError } from '../../utils/AppError';

/** Bounds memory: the parser holds one entry at a time. */
const MAX_ENTRY_BYTES = 4 * 1024 * 1024;
const MAX_DEPTH = 64;
/** What the parser gets between two chances to yield. */
const STEP_BYTES = 8 * 1024;

const DEPTH_CHANGES = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

/** An incremental parser of `{"metadata": {...}, "entries": [...]}`. */
function createJournalParser(fileName) {
  const parser = new JSONParser({
    paths: ['$.entries.*', '$.metadata'],
    keepStack: false,
    // Unbuffered, the parser drops U+FEFF inside a string, not only at its start.
    stringBufferSize: 128 * 1024,
  });
  const document = { hasEntries: false, metadata: undefined };
  const entries = [];
  let depth = 0;
  let topLevelKey;
  let pendingByteCount = 0;

  const createSizeError = message =>
    new AppError('entry_too_large', message, { fileName });

  parser.onToken = ({ token, value }) => {
    if (depth === 1 && token === TokenType.STRING) {
      topLevelKey = value;
    } else if (depth === 1 && token === TokenType.LEFT_BRACKET) {
      document.hasEntries ||= topLevelKey === 'entries';
    }
    depth += DEPTH_CHANGES[token] ?? 0;
    if (depth > MAX_DEPTH) {
      throw createSizeError(`The nesting exceeds maxDepth=${MAX_DEPTH}`);
    }
  };
  parser.onValue = ({ value, stack }) => {
    if (stack.length === 1) {
      document.metadata = value;
    } else if (document.hasEntries) {
      entries.push(value);
      pendingByteCount = 0;
    }
  };
  // The parser's messages quote the input, so they are not passed on.
  parser.onError = error => {
    if (error instanceof AppError) {
      throw error;
    }
    const code = document.hasEntries ? 'json_damaged' : 'json_foreign';
    throw new AppError(code, 'The file is not valid UTF-8 JSON', { fileName });
  };

  return {
    document,
    /** Returns the entries that `bytes` complete. */
    parseBytes(bytes) {
      pendingByteCount += bytes.length;
      parser.write(bytes);
      if (pendingByteCount > MAX_ENTRY_BYTES) {
        throw createSizeError(`A value exceeds maxBytes=${MAX_ENTRY_BYTES}`);
      }
      return entries.splice(0);
    },
    finish() {
      if (!parser.isEnded) {
        parser.end();
      }
    },
  };
}

/**
 * Streams one journal's JSON. `onStep({entries, byteCount})` is awaited after
 * every few kilobytes. Resolves to `{hasEntries, metadata}`.
 *
 * @param {import('./journalSources').JournalSource} source
 */
export async function readJournalJson(source, onStep) {
  const parser = createJournalParser(source.fileName);
  for await (const chunk of source.iterateChunks()) {
    for (let offset = 0; offset < chunk.length; offset += STEP_BYTES) {
      const bytes = chunk.subarray(offset, offset + STEP_BYTES);
      await onStep({
        entries: parser.parseBytes(bytes),
        byteCount: bytes.length,
      });
    }
  }
  parser.finish();
  return parser.document;
}
