import { createTimeSlice } from '../../utils/createTimeSlice';
import { digestText } from '../crypto/digestText';
import { removeLeadingCharacters, selectWithinLimit } from './inputLimit';
import { LOWER_LEVELS } from './periods';
import { listOverlappingRows } from './summaryRows';

/**
 * @typedef {object} SummaryRequest
 * @property {string} journalId
 * @property {import('./periods').Period} period
 * @property {'entries' | 'summaries'} sourceType
 */

/** Finds what a summary is built from. Only `readInput` pays for the record cipher. */
export function createSummarySources({ database, recordStore, crypto }) {
  function listRows({ journalId, period, sourceType }) {
    if (sourceType === 'summaries') {
      const level = LOWER_LEVELS[period.level];
      return listOverlappingRows(database, journalId, level, period);
    }
    return database.query(
      `SELECT * FROM records
       WHERE record_type = 'entry' AND journal_id = ?
         AND local_date BETWEEN ? AND ? AND has_text
       ORDER BY local_date, created_at, id`,
      [journalId, period.startDate, period.endDate],
    );
  }

  /** The readable sources, oldest first, each as its preview and its `row`. */
  async function listSources(request, timeSlice = createTimeSlice()) {
    const sources = [];
    for (const row of await listRows(request)) {
      const preview = recordStore.decryptPreview(row);
      if (preview) {
        sources.push({ ...preview, row });
      }
      await timeSlice.yieldIfExpired();
    }
    return sources;
  }

  /**
   * Depends on the texts alone. Clocks, versions, ids and keys differ between
   * phones and change with a restore, while the texts stay the same.
   */
  function digestSources(sources) {
    const digests = sources.map(source => source.bodyDigest);
    return digestText(crypto, digests.sort().join());
  }

  /** Whether generating `summary` again would send other texts. */
  async function isOutOfDate(summary, timeSlice) {
    const { sources } = selectWithinLimit(
      await listSources(summary, timeSlice),
    );
    return digestSources(sources) !== summary.sourceDigest;
  }

  /** The `texts` to send, and the fields that record them in the summary. */
  async function readInput(request) {
    const timeSlice = createTimeSlice();
    const { sources, excessCount, isCut } = selectWithinLimit(
      await listSources(request, timeSlice),
    );
    const texts = [];
    const sourceIds = [];
    for (const [index, { row }] of sources.entries()) {
      const { body } = recordStore.decryptRow(row);
      const text = removeLeadingCharacters(body, index === 0 ? excessCount : 0);
      if (text.trim() !== '') {
        texts.push(text);
        sourceIds.push(row.id);
      }
      await timeSlice.yieldIfExpired();
    }
    return {
      texts,
      sourceIds,
      sourceDigest: digestSources(sources),
      isInputCut: isCut,
    };
  }

  return { listSources, isOutOfDate, readInput };
}
