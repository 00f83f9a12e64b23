/**
 * @typedef {object} Memo The audio of a voice entry that has no transcript yet.
 * @property {string} entryId
 * @property {string} keyId
 * @property {'aac' | 'wav'} fileExtension
 * @property {'capturing' | 'pending_upload' | 'transcribing' | 'failed'} status
 * @property {boolean} hasAudio False once the audio has expired.
 * @property {number} durationMs
 * @property {number[]} levels The waveform, from 0 to 1.
 * @property {string | null} errorCode
 * @property {number} retryCount
 * @property {number} nextAttemptAt
 * @property {string | null} blockedPlan The plan on which the server answered 402.
 * @property {number | null} expiresAt When the audio is deleted.
 */

const COLUMNS = {
  entryId: 'entry_id',
  keyId: 'key_id',
  fileExtension: 'file_extension',
  status: 'status',
  hasAudio: 'has_audio',
  durationMs: 'duration_ms',
  levels: 'levels',
  errorCode: 'error_code',
  retryCount: 'retry_count',
  nextAttemptAt: 'next_attempt_at',
  blockedPlan: 'blocked_plan',
  expiresAt: 'expires_at',
};

const SELECT_SQL = `SELECT ${Object.entries(COLUMNS)
  .map(([field, column]) => `${column} AS ${field}`)
  .join(', ')} FROM memos`;

/** @returns {Memo} */
function toMemo(row) {
  return {
    ...row,
    hasAudio: Boolean(row.hasAudio),
    levels: JSON.parse(row.levels),
  };
}

function toParameter(value) {
  if (Array.isArray(value)) {
    return JSON.stringify(value);
  }
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Oldest first. */
export async function listMemos(executor) {
  return (await executor.query(`${SELECT_SQL} ORDER BY rowid`)).map(toMemo);
}

export async function getMemo(executor, entryId) {
  const [row] = await executor.query(`${SELECT_SQL} WHERE entry_id = ?`, [
    entryId,
  ]);
  return row ? toMemo(row) : null;
}

export async function insertMemo(
  transaction,
  { entryId, keyId, fileExtension },
) {
  await transaction.query(
    `INSERT INTO memos (entry_id, key_id, file_extension, status)
     VALUES (?, ?, ?, 'capturing')`,
    [entryId, keyId, fileExtension],
  );
  transaction.markChanged();
}

export async function updateMemo(transaction, entryId, changes) {
  const assignments = Object.keys(changes).map(
    field => `${COLUMNS[field]} = ?`,
  );
  await transaction.query(
    `UPDATE memos SET ${assignments.join(', ')} WHERE entry_id = ?`,
    [...Object.values(changes).map(toParameter), entryId],
  );
  transaction.markChanged();
}

/** Called throughout capture, so it does not notify the database's listeners. */
export async function saveCapturedDuration(executor, entryId, durationMs) {
  await executor.query('UPDATE memos SET duration_ms = ? WHERE entry_id = ?', [
    durationMs,
    entryId,
  ]);
}

export async function removeMemo(transaction, entryId) {
  await transaction.query('DELETE FROM memos WHERE entry_id = ?', [entryId]);
  transaction.markChanged();
}
