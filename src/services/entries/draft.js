import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createTimer } from '../../utils/createTimer';
import { logError } from '../../utils/logError';
import { joinParagraphs, PARAGRAPH_SEPARATOR } from '../../utils/text';
import { getRecordRow } from '../records/recordStore';

const DEBOUNCE_MS = 600;
const MAX_UNSAVED_MS = 3000;
const RETRY_DELAY_MS = 5000;

/** The paragraphs added after `baseBody`, or null if it changed in another way. */
function getAppendedText(baseBody, storedBody) {
  const prefix = baseBody === '' ? '' : baseBody + PARAGRAPH_SEPARATOR;
  return storedBody.startsWith(prefix) ? storedBody.slice(prefix.length) : null;
}

/**
 * The text of one open entry. It saves as it changes, and keeps both texts when
 * a transcript or another device's edit arrives meanwhile.
 *
 * @param {object} initialEntry The entry as it was opened, or an unsaved one.
 * @param {() => void} onFinished Called once the draft is closed and saved.
 */
export function createDraft(
  { database, recordStore, entryWriter, entries, journals, clock },
  { initialEntry, isNew, onFinished },
) {
  const { id } = initialEntry;
  const store = createStore(() => ({
    entryId: isNew ? null : id,
    body: initialEntry.body,
    saveState: 'saved',
    hasContinuation: false,
  }));
  const mutex = new Mutex();
  const saveTimer = createTimer(clock);
  let lastEntry = initialEntry;
  /** The stored text that the text in the store was typed over. */
  let baseBody = initialEntry.body;
  let unsavedSince = null;
  let wasEdited = false;
  let isClosed = false;

  const hasUnsavedText = () => store.getState().body !== baseBody;

  async function mergeAndSave(transaction, typedBody) {
    const stored = await recordStore.getRecord(transaction, id);
    let body = typedBody;
    if (!stored) {
      await journals.restoreJournalIfAbsent(transaction, lastEntry.journalId);
    } else if (stored.body !== baseBody && stored.body !== typedBody) {
      const appendedText = getAppendedText(baseBody, stored.body);
      if (appendedText === null) {
        await entryWriter.saveConflictCopy(transaction, stored);
      } else {
        body = joinParagraphs(typedBody, appendedText);
      }
    }
    const entry = { ...(stored ?? lastEntry), body };
    lastEntry = await entryWriter.saveEntry(transaction, entry);
    return { isSplit: lastEntry.body !== body };
  }

  async function saveText() {
    const { body: typedBody, entryId } = store.getState();
    if (!hasUnsavedText() || (entryId === null && typedBody.trim() === '')) {
      store.setState({ saveState: 'saved' });
      return;
    }
    const { isSplit } = await database.runTransaction(transaction =>
      mergeAndSave(transaction, typedBody),
    );
    wasEdited = true;
    const wasTypedMeanwhile = store.getState().body !== typedBody;
    baseBody = wasTypedMeanwhile && !isSplit ? typedBody : lastEntry.body;
    store.setState(state => ({
      entryId: id,
      body: wasTypedMeanwhile ? state.body : lastEntry.body,
      saveState: wasTypedMeanwhile ? 'saving' : 'saved',
      hasContinuation: state.hasContinuation || isSplit,
    }));
  }

  async function deleteIfEmptied() {
    if (wasEdited && lastEntry.kind === 'text') {
      const row = await getRecordRow(database, id);
      if (row && !row.has_text) {
        await entries.deleteEntry(id);
      }
    }
  }

  /** Never rejects: a failed save shows in `saveState` and is tried again. */
  function flush() {
    saveTimer.cancel();
    unsavedSince = null;
    return mutex.runExclusive(async () => {
      try {
        await saveText();
        if (isClosed) {
          await deleteIfEmptied();
          onFinished();
        }
      } catch (error) {
        logError('saveDraft', error);
        store.setState({ saveState: 'failed' });
        saveTimer.schedule(flush, RETRY_DELAY_MS);
      }
    });
  }

  function setBody(body) {
    store.setState({ body, saveState: 'saving' });
    unsavedSince ??= clock.now();
    const remainingMs = unsavedSince + MAX_UNSAVED_MS - clock.now();
    saveTimer.schedule(flush, Math.max(0, Math.min(DEBOUNCE_MS, remainingMs)));
  }

  /** Shows text that arrived from elsewhere, unless there is unsaved typing. */
  function reload() {
    return mutex.runExclusive(async () => {
      const row = await getRecordRow(database, id);
      if (!row || row.is_deleted || row.version === lastEntry.version) {
        return;
      }
      lastEntry = recordStore.decryptRow(row) ?? lastEntry;
      if (!hasUnsavedText()) {
        baseBody = lastEntry.body;
        store.setState({ body: baseBody });
      }
    });
  }

  return {
    store,
    setBody,
    flush,
    reload,
    reopen() {
      isClosed = false;
    },
    close() {
      isClosed = true;
      return flush();
    },
    /** Drops unsaved typing, so that it cannot revive an entry being deleted. */
    discard() {
      saveTimer.cancel();
      return mutex.runExclusive(() => {
        store.setState({ body: baseBody, saveState: 'saved' });
      });
    },
  };
}
