import { getMetadata, setMetadata } from '../database/metadata';

/**
 * @typedef {'pending' | 'sent' | 'synced' | 'blocked'} RecordState
 * - `pending`: the server lacks this version. Triggers set it on every write.
 * - `sent`: the server acknowledged it, but the cursor does not cover it yet,
 *   so a restore of the server's database would lose it unnoticed.
 * - `synced`: the server holds this version.
 * - `blocked`: the local or the server's version is unreadable.
 *
 * @typedef {object} Outcome What a request showed about one record.
 * @property {string} id
 * @property {number} sequence Of the server's blob; 0 if it has none.
 * @property {RecordState} state
 * @property {number} [version] The local version that `state` applies to.
 */

const CHECKPOINT_NAME = 'syncCheckpoint';

// A voice entry waits for its first text.
const PENDING_SQL = `
  FROM sync_records CROSS JOIN records USING (id)
  WHERE state = 'pending'
    AND (has_text OR id NOT IN (SELECT entry_id FROM memos))`;

/** Resolves to `{accountId, keyId, cursor, lastSyncedAt}`; null before the first sync. */
export const getCheckpoint = executor => getMetadata(executor, CHECKPOINT_NAME);

export async function updateCheckpoint(transaction, changes) {
  const checkpoint = await getCheckpoint(transaction);
  await setMetadata(transaction, CHECKPOINT_NAME, {
    ...checkpoint,
    ...changes,
  });
}

/** The next sync rereads the server's copy and uploads whatever it lacks. */
export async function resetSyncState(transaction, scope) {
  await transaction.query(
    'DELETE FROM sync_records WHERE id NOT IN (SELECT id FROM records)',
  );
  await transaction.query(
    "UPDATE sync_records SET state = 'pending', base_sequence = 0",
  );
  await transaction.query('DELETE FROM deleted_journals');
  await setMetadata(transaction, CHECKPOINT_NAME, {
    ...scope,
    lastSyncedAt: null,
  });
}

export async function requeueSentRecords(transaction) {
  await transaction.query(
    "UPDATE sync_records SET state = 'pending' WHERE state = 'sent'",
  );
}

/**
 * A record that changed since its outcome's `version` stays pending.
 *
 * @param {Outcome[]} outcomes
 */
export async function saveOutcomes(transaction, outcomes) {
  const items = outcomes.map(({ id, sequence, state, version }) => [
    id,
    sequence,
    state,
    version ?? null,
  ]);
  await transaction.query(
    `INSERT INTO sync_records (id, base_sequence, state)
     SELECT value ->> 0, value ->> 1,
       iif(records.version IS value ->> 3, value ->> 2, 'pending')
     FROM json_each(?) LEFT JOIN records ON records.id = value ->> 0 WHERE true
     ON CONFLICT DO UPDATE
       SET base_sequence = excluded.base_sequence, state = excluded.state,
         is_restored = is_restored AND excluded.state <> 'synced'`,
    [JSON.stringify(items)],
  );
}

/**
 * For a record that a backup brought in with its original history. Until it
 * has synced, a tombstone does not delete it: the user asked to have it back.
 */
export async function markRestored(transaction, id) {
  await transaction.query(
    'UPDATE sync_records SET is_restored = 1 WHERE id = ?',
    [id],
  );
}

export async function isRestored(executor, id) {
  const [row] = await executor.query(
    'SELECT is_restored FROM sync_records WHERE id = ?',
    [id],
  );
  return Boolean(row.is_restored);
}

/** Rows of `records` with their `base_sequence`, in the order of `ids`. */
export function listRows(executor, ids) {
  return executor.query(
    `SELECT records.*, base_sequence FROM json_each(?) AS ids
     CROSS JOIN records ON records.id = ids.value
     CROSS JOIN sync_records ON sync_records.id = ids.value
     ORDER BY ids.key`,
    [JSON.stringify(ids)],
  );
}

/** Resolves to the set of those `ids` that `records` lacks. */
export async function listAbsentIds(executor, ids) {
  const rows = await executor.query(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM records)',
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(row => row.value));
}

/** Resolves to `{id, byteCount}` items in upload order. */
export function listPendingSizes(executor, limit) {
  return executor.query(
    `SELECT id, length(ciphertext) AS byteCount ${PENDING_SQL}
     ORDER BY upload_order LIMIT ?`,
    [limit],
  );
}

async function countRows(executor, fromSql) {
  const [row] = await executor.query(`SELECT count(*) AS total ${fromSql}`);
  return row.total;
}

export const countPendingRecords = executor => countRows(executor, PENDING_SQL);

export const countBlockedRecords = executor =>
  countRows(executor, "FROM sync_records WHERE state = 'blocked'");

/** Journals and texts whose current version the server is not known to hold. */
export const countUnsentRecords = executor =>
  countRows(
    executor,
    `FROM sync_records CROSS JOIN records USING (id)
     WHERE state IN ('pending', 'blocked') AND NOT is_deleted
       AND (has_text OR record_type = 'journal')`,
  );

/** The number of the server's blobs of which this phone holds a version. */
export const countSharedRecords = executor =>
  countRows(
    executor,
    'FROM sync_records JOIN records USING (id) WHERE base_sequence > 0',
  );
