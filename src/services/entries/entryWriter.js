import { MAX_ENTRY_LENGTH } from '../../constants/limits';
import { getCreationFields } from '../../utils/localDate';
import { countCharacters, joinParagraphs, splitText } from '../../utils/text';
import { generateId } from '../crypto/ids';
import { getRecordRow } from '../records/recordStore';

/** `appendedText` shares an entry with `body` only if all of it fits. */
function splitIntoBodies(body, appendedText) {
  const joinedText = joinParagraphs(body, appendedText);
  if (countCharacters(joinedText) <= MAX_ENTRY_LENGTH) {
    return [joinedText];
  }
  return [body, appendedText]
    .filter(text => text !== '')
    .flatMap(text => splitText(text, MAX_ENTRY_LENGTH));
}

/** The ways in which text enters an entry, none of which drops a character. */
export function createEntryWriter({ recordStore, keyring, crypto, clock }) {
  /** An unsaved, empty entry dated now. */
  function buildEntry({ journalId, kind }) {
    return {
      id: generateId(crypto),
      recordType: 'entry',
      journalId,
      kind,
      body: '',
      durationSec: null,
      language: null,
      ...getCreationFields(clock),
    };
  }

  /** Saves `entry`. Text past the length limit continues in following entries. */
  async function saveEntry(transaction, entry, appendedText = '') {
    const [body, ...continuations] = splitIntoBodies(entry.body, appendedText);
    for (const [index, continuation] of continuations.entries()) {
      await recordStore.saveRecord(transaction, {
        ...entry,
        id: generateId(crypto),
        body: continuation,
        durationSec: null,
        createdAt: entry.createdAt + index + 1,
      });
    }
    return recordStore.saveRecord(transaction, { ...entry, body });
  }

  /**
   * Keeps a replaced text. Every device derives the same id, so it appears once.
   * Resolves to false if the copy exists already.
   */
  async function saveConflictCopy(transaction, entry) {
    const id = keyring.deriveId('conflict', entry.id, entry.body);
    const row = await getRecordRow(transaction, id);
    const isAbsent = !row || Boolean(row.is_deleted);
    if (isAbsent) {
      await recordStore.saveRecord(transaction, {
        ...entry,
        id,
        conflictOf: entry.id,
      });
    }
    return isAbsent;
  }

  return { buildEntry, saveEntry, saveConflictCopy };
}
