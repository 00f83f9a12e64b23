import { min, parse, subDays } from 'date-fns';
import { SAMPLE_JOURNALS } from './journals';
import { writeEntries } from './writeEntries';

const SPOKEN_CHARACTERS_PER_SECOND = 9;

/** Writes five weeks of journals up to today. Resolves to their ids by name. */
export async function writeSampleData(services) {
  const now = services.clock.now();
  const journalIds = {};

  function buildEntry([daysAgo, time, body], index) {
    const isSpoken = index % 3 !== 2;
    return {
      body,
      createdAt: min([now, parse(time, 'HH:mm', subDays(now, daysAgo))]),
      durationSec: isSpoken
        ? Math.round(body.length / SPOKEN_CHARACTERS_PER_SECOND)
        : null,
    };
  }

  for (const { entries, ...fields } of SAMPLE_JOURNALS) {
    const { id } = await services.journals.createJournal(fields);
    await writeEntries(services, id, entries.map(buildEntry));
    journalIds[fields.name] = id;
  }
  return journalIds;
}
