import { logError } from '../../utils/logError';
import { createDraft } from './draft';

/** The open drafts. A draft whose save failed stays here after its screen closes. */
export function createDrafts(dependencies) {
  const { database, entryWriter, appState } = dependencies;
  const draftsById = new Map();

  const reloadDraft = draft =>
    draft.reload().catch(error => logError('reloadDraft', error));

  const flushAll = () =>
    Promise.all([...draftsById.values()].map(draft => draft.flush()));

  database.subscribe(() => draftsById.forEach(reloadDraft));
  appState.subscribe(state => state !== 'active' && flushAll());

  function toEntryRecord(entry) {
    const { id, journalId, kind, body, durationSec } = entry;
    const { createdAt, localDate, utcOffsetMinutes } = entry;
    return {
      ...entryWriter.buildEntry({ journalId, kind }),
      ...{ id, body, durationSec, createdAt, localDate, utcOffsetMinutes },
    };
  }

  return {
    /** Takes `journalId` for a new entry, or the `entry` from `getEntry`. */
    openDraft({ journalId, entry }) {
      const unsavedDraft = draftsById.get(entry?.id);
      if (unsavedDraft) {
        unsavedDraft.reopen();
        return unsavedDraft;
      }
      const initialEntry = entry
        ? toEntryRecord(entry)
        : entryWriter.buildEntry({ journalId, kind: 'text' });
      const draft = createDraft(dependencies, {
        initialEntry,
        isNew: !entry,
        onFinished: () => draftsById.delete(initialEntry.id),
      });
      draftsById.set(initialEntry.id, draft);
      reloadDraft(draft);
      return draft;
    },

    stop: flushAll,

    /** Keeps a pending save from writing erased text into the next database. */
    async erase() {
      await Promise.all([...draftsById.values()].map(draft => draft.discard()));
      draftsById.clear();
    },
  };
}
