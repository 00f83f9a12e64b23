import { createSerialTask } from '../../utils/createSerialTask';
import { generateId } from '../crypto/ids';

const REPORT_INTERVAL_MS = 24 * 3600_000;

async function countRecords(database) {
  const rows = await database.query(`
    SELECT record_type, count(*) AS record_count FROM records
    WHERE NOT is_deleted GROUP BY record_type`);
  const getCount = recordType =>
    rows.find(row => row.record_type === recordType)?.record_count ?? 0;
  return {
    journalCount: getCount('journal'),
    entryCount: getCount('entry'),
    summaryCount: getCount('summary'),
  };
}

/** Reports three counts under a random install id, at most once in 24 hours. */
export function createStats({
  api,
  database,
  settings,
  connectivity,
  appState,
  clock,
  crypto,
}) {
  const reportTask = createSerialTask('reportStats', reportIfDue);
  let isStarted = false;

  const canReport = () =>
    isStarted &&
    settings.store.getState().statsEnabled &&
    connectivity.store.getState().isOnline;

  async function reportIfDue() {
    if (!canReport()) {
      return;
    }
    const { installId, lastStatsAt } = settings.store.getState();
    const now = clock.now();
    // The first report waits a full interval. The user can opt out before it,
    // and its time does not match the creation of an account.
    if (lastStatsAt === null || lastStatsAt > now) {
      await settings.update({ lastStatsAt: now });
      return;
    }
    if (now - lastStatsAt < REPORT_INTERVAL_MS) {
      return;
    }
    const reportId = installId ?? generateId(crypto);
    // Saved before sending, so that a lost reply causes no second report.
    await settings.update({ installId: reportId, lastStatsAt: now });
    const counts = await countRecords(database);
    if (canReport()) {
      await api.stats.reportStats({ installId: reportId, ...counts });
    }
  }

  connectivity.store.subscribe(reportTask.request);
  appState.subscribe(state => state === 'active' && reportTask.request());

  return {
    waitUntilIdle: reportTask.waitUntilIdle,

    /** Drops the install id, so later reports cannot be matched to earlier ones. */
    setEnabled: statsEnabled =>
      settings.update({ statsEnabled, installId: null }),

    start() {
      isStarted = true;
      reportTask.request();
    },

    stop() {
      isStarted = false;
    },
  };
}
