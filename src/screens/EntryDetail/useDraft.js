import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAdapters, useServices } from '../../context/ServicesContext';
import { useEntryQuery } from '../../hooks/useEntries';
import { getCreationFields } from '../../utils/localDate';

/**
 * Opens a draft of `initialEntry`, or of a new entry in `journalId`, and saves
 * it on unmount. `entry` has no `id` until its first text is saved.
 */
export function useDraft({ initialEntry, journalId }) {
  const { drafts } = useServices();
  const { clock } = useAdapters();
  const [draft] = useState(() =>
    drafts.openDraft({ entry: initialEntry, journalId }),
  );
  const [unsavedEntry] = useState(() => ({
    journalId,
    kind: 'text',
    ...getCreationFields(clock),
  }));
  const entryId = useStore(draft.store, state => state.entryId);
  const storedEntry = useEntryQuery(entryId).data;

  useEffect(() => {
    draft.reopen();
    return () => {
      draft.close();
    };
  }, [draft]);

  return { draft, entry: storedEntry ?? initialEntry ?? unsavedEntry };
}
