import { getMetadata, setMetadata } from '../database/metadata';
import { selectWithinLimit } from './inputLimit';
import { LEVELS, LOWER_LEVELS, getPeriod } from './periods';
import { listPeriodRows } from './summaryRows';

const getDismissalName = (journalId, level) =>
  `dismissedSummaryOffer/${journalId}/${level}`;

function describeSources(sources) {
  return { count: sources.length, isCut: selectWithinLimit(sources).isCut };
}

/** Says what a period can be summarized from, without sending anything. */
export function createSummaryPlanner({ database, summaries, summarySources }) {
  /** The periods one level down that have entries and no summary. */
  function listGaps(level, entrySources, lowerSources) {
    const coveredDates = lowerSources.map(({ row }) => row.local_date);
    const entryDates = new Set(entrySources.map(({ row }) => row.local_date));
    const startDates = new Set(
      [...entryDates].map(date => getPeriod(level, date).startDate),
    );
    return [...startDates]
      .filter(startDate => !coveredDates.includes(startDate))
      .map(startDate => getPeriod(level, startDate));
  }

  async function countUntranscribedMemos(journalId, { startDate, endDate }) {
    const [{ memo_count: memoCount }] = await database.query(
      `SELECT count(*) AS memo_count FROM memos JOIN records ON id = entry_id
       WHERE journal_id = ? AND local_date BETWEEN ? AND ? AND NOT has_text`,
      [journalId, startDate, endDate],
    );
    return memoCount;
  }

  async function planSummary(journalId, period) {
    const lowerLevel = LOWER_LEVELS[period.level];
    const listSources = sourceType =>
      summarySources.listSources({ journalId, period, sourceType });
    const entrySources = await listSources('entries');
    const lowerSources = lowerLevel ? await listSources('summaries') : [];
    const lowerSummaries = await summaries.toSummaries(
      lowerSources.map(source => source.row),
    );
    const [existingRow] = await listPeriodRows(database, journalId, period);
    return {
      period,
      sources: {
        entries: describeSources(entrySources),
        summaries: describeSources(lowerSources),
      },
      defaultSourceType: lowerSources.length > 0 ? 'summaries' : 'entries',
      gaps: lowerLevel ? listGaps(lowerLevel, entrySources, lowerSources) : [],
      outOfDatePeriods: lowerSummaries
        .filter(summary => summary.isOutOfDate)
        .map(summary => summary.period),
      untranscribedCount: await countUntranscribedMemos(journalId, period),
      existingSummaryId: existingRow?.id ?? null,
    };
  }

  /**
   * The source for a request that the user makes in one tap: the summaries one
   * level down only if they leave nothing out.
   */
  async function selectCompleteSourceType(journalId, period) {
    const plan = await planSummary(journalId, period);
    const isComplete = plan.gaps.length + plan.outOfDatePeriods.length === 0;
    return isComplete ? plan.defaultSourceType : 'entries';
  }

  async function findOffer(journalId, level, today) {
    const [entryRow] = await database.query(
      `SELECT local_date FROM records
       WHERE record_type = 'entry' AND journal_id = ? AND local_date < ? AND has_text
       ORDER BY local_date DESC LIMIT 1`,
      [journalId, getPeriod(level, today).startDate],
    );
    if (!entryRow) {
      return null;
    }
    const period = getPeriod(level, entryRow.local_date);
    const rows = await listPeriodRows(database, journalId, period);
    const name = getDismissalName(journalId, level);
    const isDismissed =
      (await getMetadata(database, name)) === period.startDate;
    return rows.length > 0 || isDismissed ? null : period;
  }

  /** The last finished day, week and month with entries, if unsummarized. */
  async function listOffers(journalId, today) {
    const offers = await Promise.all(
      LEVELS.map(level => findOffer(journalId, level, today)),
    );
    return offers.filter(Boolean);
  }

  function dismissOffers(journalId, periods) {
    return database.runTransaction(async transaction => {
      for (const { level, startDate } of periods) {
        const name = getDismissalName(journalId, level);
        await setMetadata(transaction, name, startDate);
      }
      transaction.markChanged();
    });
  }

  return { planSummary, selectCompleteSourceType, listOffers, dismissOffers };
}
