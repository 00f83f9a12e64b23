import { getCreationFields } from '../../src/utils/localDate';

/**
 * Saves `entries` (`{body, createdAt?, durationSec?}`) through the app's
 * services; one with `durationSec` is a voice entry. Resolves to their ids.
 */
export function writeEntries(services, journalId, entries) {
  const { clock, database, entryWriter } = services;

  return database.runTransaction(async transaction => {
    const entryIds = [];
    for (const {
      body,
      createdAt = clock.now(),
      durationSec = null,
    } of entries) {
      const kind = durationSec === null ? 'text' : 'voice';
      const entry = {
        ...entryWriter.buildEntry({ journalId, kind }),
        ...getCreationFields({
          ...clock,
          now: () => new Date(createdAt).getTime(),
        }),
        body,
        durationSec,
      };
      await entryWriter.saveEntry(transaction, entry);
      entryIds.push(entry.id);
    }
    return entryIds;
  });
}
