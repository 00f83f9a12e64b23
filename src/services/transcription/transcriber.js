import { getMemo, removeMemo } from '../recording/memoTable';

const MIME_TYPES = { aac: 'audio/aac', wav: 'audio/wav' };

/** One attempt to turn a memo into text. */
export function createTranscriber({
  api,
  database,
  recordStore,
  entryWriter,
  audioStore,
  settings,
  files,
}) {
  function requestTranscript(memo, signal) {
    return audioStore.withPlaintextCopy(memo, async path =>
      api.transcriptions.createTranscription({
        audio: await files.createUploadPart(path, {
          name: `memo.${memo.fileExtension}`,
          type: MIME_TYPES[memo.fileExtension],
        }),
        language: settings.store.getState().spokenLanguage,
        durationMs: memo.durationMs,
        signal,
      }),
    );
  }

  /** Resolves to the memo that the transcript replaced, or null if it was deleted. */
  async function saveTranscript(transaction, entryId, transcript) {
    const memo = await getMemo(transaction, entryId);
    const entry = await recordStore.getRecord(transaction, entryId);
    // Only a transcript sets `durationSec`; one can also come by sync or restore.
    if (memo && entry?.durationSec === null) {
      const transcribedEntry = {
        ...entry,
        language: transcript.language,
        durationSec: Math.round(memo.durationMs / 1000),
      };
      await entryWriter.saveEntry(
        transaction,
        transcribedEntry,
        transcript.text,
      );
    }
    await removeMemo(transaction, entryId);
    return memo;
  }

  return {
    async transcribeMemo(memo, signal) {
      const transcript = await requestTranscript(memo, signal);
      const replacedMemo = await database.runTransaction(transaction =>
        saveTranscript(transaction, memo.entryId, transcript),
      );
      await audioStore.removeAudio(replacedMemo ?? memo);
    },
  };
}
