import { AppError } from '../../utils/AppError';
import { createTimeSlice } from '../../utils/createTimeSlice';
import { containsAllTerms, parseTerms } from './matching';

/** Each report copies the matches, so reporting every block would be quadratic. */
const REPORT_GROWTH_FACTOR = 1.1;
/** Short, because loading a block and collecting its garbage add to it. */
const SLICE_MS = 8;

function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'The search was cancelled');
  }
}

/** Searches entries and summaries. Decrypted text is held only in memory. */
export function createSearch({ searchBlocks, appState }) {
  /** By month: its `revision`, and a promise of each block loaded so far. */
  const loadedMonths = new Map();

  /** Searches share the promise, so a keystroke does not restart a rebuild. */
  function getBlock(address, cursor, timeSlice) {
    const { month, revision, index } = address;
    if (loadedMonths.get(month)?.revision !== revision) {
      loadedMonths.set(month, { revision, blocks: [] });
    }
    const { blocks } = loadedMonths.get(month);
    blocks[index] ??= searchBlocks
      .loadBlock(address, cursor, timeSlice)
      .catch(error => {
        loadedMonths.delete(month);
        throw error;
      });
    return blocks[index];
  }

  /** Calls `onDocuments` for every block, newest first. */
  async function scanBlocks(signal, onDocuments) {
    const timeSlice = createTimeSlice(SLICE_MS);
    for (const { month, revision } of await searchBlocks.listMonths()) {
      let index = 0;
      let cursor = null;
      do {
        throwIfAborted(signal);
        const block = await getBlock(
          { month, revision, index },
          cursor,
          timeSlice,
        );
        await timeSlice.yieldIfExpired();
        throwIfAborted(signal);
        onDocuments(block.documents);
        cursor = block.nextCursor;
        index += 1;
      } while (cursor);
    }
  }

  /**
   * Resolves to `{terms, matches}`, newest first. `onProgress` receives the
   * same shape as the matches grow.
   */
  async function findMatches({ query, journalId, signal, onProgress }) {
    const terms = parseTerms(query);
    const matches = [];
    let reportedCount = 0;
    if (terms.length === 0) {
      return { terms, matches };
    }
    await scanBlocks(signal, documents => {
      const newMatches = documents.filter(
        document =>
          (!journalId || document.journalId === journalId) &&
          containsAllTerms(document.foldedBody, terms),
      );
      matches.push(...newMatches);
      if (matches.length > reportedCount * REPORT_GROWTH_FACTOR) {
        reportedCount = matches.length;
        onProgress?.({ terms, matches: [...matches] });
      }
    });
    return { terms, matches };
  }

  const releaseMemory = () => loadedMonths.clear();

  appState.subscribe(state => state === 'background' && releaseMemory());

  return {
    findMatches,
    /** Loads every block ahead of the first query. */
    preloadBlocks: signal => scanBlocks(signal, () => {}),
    stop: releaseMemory,
  };
}
