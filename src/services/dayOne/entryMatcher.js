import { getLiveRow } from '../transfer/recordRows';

/**
 * Returns `selectNewEntry(executor, item)`, which resolves to the entry that an
 * item of `convertEntry` adds to this phone, or to null if it adds none.
 */
export function createEntryMatcher({ recordStore, keyring }) {
  /** True also if the text was edited on this phone after its import. */
  function hasSeenText(row, { body, importDigest }) {
    if (recordStore.decryptPreview(row)?.bodyDigest === importDigest) {
      return true;
    }
    const local = recordStore.decryptRow(row);
    return local?.importDigest === importDigest || local?.body.includes(body);
  }

  return async function selectNewEntry(executor, { hasText, isRepeat, entry }) {
    if (!hasText || isRepeat) {
      return null;
    }
    const row = await getLiveRow(executor, entry.id);
    if (!row) {
      return entry;
    }
    // Text that changed in Day One since the last import becomes a conflict copy.
    const id = keyring.deriveId('conflict', entry.id, entry.body);
    const isKnown = hasSeenText(row, entry) || (await getLiveRow(executor, id));
    return isKnown ? null : { ...entry, id, conflictOf: entry.id };
  };
}
