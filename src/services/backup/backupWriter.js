import { encodeJson, encodeUtf8 } from '../../utils/bytes';
import { getCreationFields } from '../../utils/localDate';
import { getMemo } from '../recording/memoTable';
import { LEVELS } from '../summaries/periods';
import { createFileReader } from '../transfer/fileReader';
import { getLiveRow, iterateDatedRows } from '../transfer/recordRows';
import { encodeFrame } from './backupFrames';

/** The JSON length at which a frame of records is closed. */
const RECORDS_FRAME_LENGTH = 48 * 1024;
const AUDIO_FRAME_BYTES = 128 * 1024;

/** Collects records into frames. */
function createRecordBuffer(writeFrame) {
  let items = [];
  let length = 0;

  async function flush() {
    if (items.length > 0) {
      const bytes = encodeUtf8(`[${items.join()}]`);
      items = [];
      length = 0;
      await writeFrame(encodeFrame('records', bytes));
    }
  }

  async function add(record) {
    const json = JSON.stringify(record);
    items.push(json);
    length += json.length;
    if (length >= RECORDS_FRAME_LENGTH) {
      await flush();
    }
  }

  return { add, flush };
}

/** Writes every journal, entry, summary and untranscribed recording to a file. */
export function createBackupWriter({
  database,
  recordStore,
  audioStore,
  backupFile,
  transferFiles,
  files,
  clock,
}) {
  /** Whatever a record refers to comes before it. */
  async function* iterateRows() {
    yield* await database.query(
      `SELECT * FROM records WHERE record_type = 'journal' AND NOT is_deleted
       ORDER BY created_at, id`,
    );
    yield* iterateDatedRows(database, { recordType: 'entry' });
    for (const level of LEVELS) {
      yield* iterateDatedRows(database, { recordType: 'summary', level });
    }
  }

  async function countRows() {
    const [{ rowCount }] = await database.query(
      `SELECT (SELECT total(entry_count) FROM entry_counts) + count(*) AS rowCount
       FROM records WHERE record_type IN ('journal', 'summary')`,
    );
    return rowCount;
  }

  /** Resolves to null if the audio is absent or unreadable. */
  async function copyAudio(memo) {
    try {
      return memo?.hasAudio ? await audioStore.createPlaintextCopy(memo) : null;
    } catch {
      await transferFiles.assertFreeSpace(0);
      return null;
    }
  }

  async function writeBackup(path, code, task) {
    const writeFrame = await backupFile.createFrameWriter(path, code);
    const records = createRecordBuffer(writeFrame);
    let omittedCount = 0;

    async function writeRow(row) {
      const record = recordStore.decryptRow(row);
      if (record) {
        await records.add(record);
      } else {
        omittedCount += 1;
      }
      return record !== null;
    }

    async function writeAudio(memo, audioPath) {
      await records.flush();
      const size = await files.getSize(audioPath);
      const reader = createFileReader(files, { path: audioPath, size });
      const chunks = reader.iterateChunks({ chunkBytes: AUDIO_FRAME_BYTES });
      for await (const chunk of chunks) {
        await writeFrame(encodeFrame('audio', chunk));
        await task.yieldOrCancel();
      }
      const { entryId, fileExtension, durationMs, levels } = memo;
      const fields = { entryId, fileExtension, durationMs, levels };
      await writeFrame(encodeFrame('memo', encodeJson(fields)));
    }

    // The entry is read after its audio: if the transcript replaces the audio
    // meanwhile, the backup gets the transcript.
    async function writeEntryWithMemo(id) {
      const audioPath = await copyAudio(await getMemo(database, id));
      try {
        const [row, memo] = await database.runTransaction(async transaction => [
          await getLiveRow(transaction, id),
          await getMemo(transaction, id),
        ]);
        const isWritten = row && (await writeRow(row));
        if (isWritten && memo?.hasAudio && audioPath) {
          await writeAudio(memo, audioPath);
        } else if (isWritten && memo?.hasAudio) {
          omittedCount += 1;
        }
      } finally {
        if (audioPath) {
          await files.remove(audioPath);
        }
      }
    }

    const rowCount = await countRows();
    let completedCount = 0;
    for await (const row of iterateRows()) {
      await (row.has_memo ? writeEntryWithMemo(row.id) : writeRow(row));
      task.reportProgress(completedCount++, rowCount);
      await task.yieldOrCancel();
    }
    await records.flush();

    const { createdAt, localDate } = getCreationFields(clock);
    const end = encodeJson({ createdAt, localDate, omittedCount });
    await writeFrame(encodeFrame('end', end), { isFinal: true });
  }

  return { writeBackup };
}
