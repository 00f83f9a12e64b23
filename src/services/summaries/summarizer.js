import { createStore } from 'zustand/vanilla';
import { AppError } from '../../utils/AppError';
import { getPeriodKey } from './periods';
import { listPeriodRows } from './summaryRows';

/** The summaries left today. Cached usage from before the reset counts as none. */
export function getSummaryQuota({ plan, limits, usage, resetsAt }, now) {
  const limit = limits[plan].summariesPerDay;
  const usedCount = now < Date.parse(resetsAt) ? usage.summaries : 0;
  return {
    limit,
    remainingCount: Math.max(0, limit - usedCount),
    canUpgrade: Object.values(limits).some(
      planLimits => planLimits.summariesPerDay > limit,
    ),
  };
}

/** Generates summaries. A request outlives the screen that made it. */
export function createSummarizer({
  api,
  account,
  clock,
  database,
  journals,
  keyring,
  recordStore,
  summaryPlanner,
  summaryRequests,
  summarySources,
}) {
  /** `pendingRuns` maps the key of each period in progress to its promise. */
  const store = createStore(() => ({ pendingRuns: {} }));
  let abortController = new AbortController();

  /** Throws if the result could not be stored. Resolves to what it replaces. */
  async function readReplacedSummary(executor, { journalId, period }) {
    await journals.assertWritable(executor, journalId);
    const [row, ...duplicateRows] = await listPeriodRows(
      executor,
      journalId,
      period,
    );
    const record = row && (await recordStore.getRecord(executor, row.id));
    return { record, duplicateRows };
  }

  async function saveSummary(transaction, request, fields) {
    const { journalId, period, sourceType } = request;
    const { level, startDate, endDate } = period;
    const replaced = await readReplacedSummary(transaction, request);
    for (const row of replaced.duplicateRows) {
      await recordStore.deleteRecord(transaction, row.id);
    }
    return recordStore.saveRecord(transaction, {
      id: keyring.deriveId('summary', journalId, level, startDate),
      ...replaced.record,
      recordType: 'summary',
      journalId,
      level,
      periodStart: startDate,
      periodEnd: endDate,
      sourceType,
      createdAt: clock.now(),
      ...fields,
    });
  }

  async function runRequest({ journalId, period, sourceType }, signal) {
    const request = {
      journalId,
      period,
      sourceType:
        sourceType ??
        (await summaryPlanner.selectCompleteSourceType(journalId, period)),
    };
    // Checked before sending too, so that a refusal uses no quota.
    await readReplacedSummary(database, request);
    const { texts, ...sourceFields } = await summarySources.readInput(request);
    if (texts.length === 0) {
      throw new AppError(
        'nothing_to_summarize',
        `level=${period.level} startDate=${period.startDate} has no sources`,
      );
    }
    const key = getPeriodKey(journalId, period);
    const requestId = await summaryRequests.openRequest(key);
    try {
      const reply = await api.summaries.createSummary({
        level: period.level,
        texts,
        requestId,
        signal,
      });
      const summary = await database.runTransaction(transaction =>
        saveSummary(transaction, request, { ...sourceFields, ...reply }),
      );
      await summaryRequests.closeRequest(key);
      return summary;
    } catch (error) {
      if (error.code === 'quota_exceeded') {
        await summaryRequests.closeRequest(key);
      }
      throw error;
    } finally {
      account.requestRefresh();
    }
  }

  function removeRun(key) {
    const pendingRuns = { ...store.getState().pendingRuns };
    delete pendingRuns[key];
    store.setState({ pendingRuns });
  }

  /**
   * Sends the sources, stores the result over the period's previous summary and
   * resolves to it. A second call for a period in progress joins the first.
   *
   * @param {import('./summarySources').SummaryRequest} request Without
   * `sourceType`, the source that covers the whole period is used.
   */
  function generateSummary(request) {
    const key = getPeriodKey(request.journalId, request.period);
    const { pendingRuns } = store.getState();
    const run =
      pendingRuns[key] ??
      runRequest(request, abortController.signal).finally(() => removeRun(key));
    store.setState({ pendingRuns: { ...pendingRuns, [key]: run } });
    return run;
  }

  function stop() {
    abortController.abort();
    abortController = new AbortController();
  }

  return { store, generateSummary, stop };
}
