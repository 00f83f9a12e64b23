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
  let isFocused = false;

  const hasUnsavedText = () => store.getState().body !== baseBody;

  // iOS drops a new value that races with a keystroke, and then reports the old
  // text as an edit. A focused input therefore keeps its text, and saves merge.
  function showStoredText() {
    if (!isFocused && !hasUnsavedText()) {
      baseBody = lastEntry.body;
      store.setState({ body: baseBody });
    }
  }

  /** Resolves to the text that has to follow `typedBody`. */
  async function preserveStoredText(transaction, stored, typedBody) {
    if (stored.body === baseBody || stored.body === typedBody) {
      return '';
    }
    const appendedText = getAppendedText(baseBody, stored.body);
    if (appendedText === null) {
      await entryWriter.saveConflictCopy(transaction, stored);
    }
    return appendedText ?? '';
  }

  async function mergeAndSave(transaction, typedBody) {
    const stored = await recordStore.getRecord(transaction, id);
    if (!stored) {
      await journals.restoreJournalIfAbsent(transaction, lastEntry.journalId);
    }
    const appendedText = stored
      ? await preserveStoredText(transaction, stored, typedBody)
      : '';
    const entry = { ...(stored ?? lastEntry), body: typedBody };
    return {
      savedEntry: await entryWriter.saveEntry(transaction, entry, appendedText),
      fullBody: joinParagraphs(typedBody, appendedText),
    };
  }

  async function saveText() {
    const { body: typedBody, entryId } = store.getState();
    if (!hasUnsavedText() || (entryId === null && typedBody.trim() === '')) {
      store.setState({ saveState: 'saved' });
      return;
    }
    const { savedEntry, fullBody } = await database.runTransaction(
      transaction => mergeAndSave(transaction, typedBody),
    );
    lastEntry = savedEntry;
    wasEdited = true;
    baseBody = savedEntry.body.startsWith(typedBody)
      ? typedBody
      : savedEntry.body;
    const wasTypedMeanwhile = store.getState().body !== typedBody;
    store.setState(state => ({
      entryId: id,
      body: wasTypedMeanwhile ? state.body : baseBody,
      saveState: wasTypedMeanwhile ? 'saving' : 'saved',
      hasContinuation: state.hasContinuation || savedEntry.body !== fullBody,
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
        showStoredText();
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
      showStoredText();
    });
  }

  return {
    store,
    setBody,
    flush,
    reload,
    setFocused(value) {
      isFocused = value;
      return value ? Promise.resolve() : flush();
    },
    reopen() {
      isClosed = false;
    },
    close() {
      isClosed = true;
      isFocused = false;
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
