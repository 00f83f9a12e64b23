import fs from 'node:fs';
import { getRecordRow } from '../../src/services/records/recordStore';

export const RECOVERY_CODE = 'H7K2MQ9X4T0B1VDW8RZCN5FGY3JPA6';

export const getSharedFile = phone =>
  phone.adapters.shareSheet.sharedFiles.at(-1);

/** Runs `work(file)` with the picker's copy of `bytes`, and removes the copy. */
export async function withPickedFile(phone, { name = 'file', bytes }, work) {
  phone.adapters.filePicker.nextFile = { name, bytes };
  const file = await phone.adapters.filePicker.pickFile();
  try {
    return await work(file);
  } finally {
    fs.rmSync(file.path, { force: true });
  }
}

/** Resolves to the bytes of a backup under `RECOVERY_CODE`. */
export async function createBackupBytes(phone) {
  await phone.services.backup.exportBackup(RECOVERY_CODE);
  return getSharedFile(phone).bytes;
}

export const restoreBytes = (
  phone,
  bytes,
  { code = RECOVERY_CODE, ...options } = {},
) =>
  withPickedFile(phone, { bytes }, file =>
    phone.services.restore.restoreBackup({ file, code }, options),
  );

/** Plans and runs an import. Resolves to the plan. */
export function importFile(phone, pickedFile, options) {
  const { dayOneImport } = phone.services;
  return withPickedFile(phone, pickedFile, async file => {
    const plan = await dayOneImport.planImport(file);
    await dayOneImport.importEntries({ file, plan }, options);
    return plan;
  });
}

/** The live records of `recordType`, oldest first; null for an unreadable one. */
export async function listRecords({ services }, recordType) {
  const rows = await services.database.query(
    `SELECT * FROM records WHERE record_type = ? AND NOT is_deleted
     ORDER BY created_at, id`,
    [recordType],
  );
  return rows.map(services.recordStore.decryptRow);
}

export const listBodies = async phone =>
  (await listRecords(phone, 'entry')).map(entry => entry?.body).sort();

export function changeRecord({ services }, id, changes) {
  const { database, recordStore } = services;
  return database.runTransaction(async transaction => {
    const record = recordStore.decryptRow(await getRecordRow(transaction, id));
    return recordStore.saveRecord(transaction, { ...record, ...changes });
  });
}

export function writeSummary(phone, journalId, { period, ...fields }) {
  const { database, recordStore, keyring } = phone.services;
  const { level, startDate, endDate } = period;
  return database.runTransaction(transaction =>
    recordStore.saveRecord(transaction, {
      id: keyring.deriveId('summary', journalId, level, startDate),
      recordType: 'summary',
      journalId,
      level,
      periodStart: startDate,
      periodEnd: endDate,
      sourceIds: [],
      createdAt: phone.clock.now(),
      ...fields,
    }),
  );
}

export const damageRecord = ({ services }, id) =>
  services.database.query(
    'UPDATE records SET ciphertext = zeroblob(64) WHERE id = ?',
    [id],
  );

/** Task options that cancel the task at its first report of progress. */
export function createCancellingOptions() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}
