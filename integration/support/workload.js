import { createSpeechWav } from '../../dev/speech-engine/testData';
import { createJournalDriver } from '../../dev/testing/journalDriver';
import { createTestClock } from '../../dev/testing/testClock';
import { waitUntil } from '../../dev/testing/waitUntil';
import { addLocalDays } from '../../src/utils/localDate';
import { TRANSCRIPT } from './mockEngine';
import { finishLink, scanCode, showCode } from './syncPhones';

const ENTRIES_PER_ROUND = 10;
const FIRST_DATE = '2026-01-01';
const SENTENCES = 'The morning was quiet and the train was late. '.repeat(10);

/** A zone in which it is about noon, so that no quota resets during a test. */
function getNoonTimeZone() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/** The server charges the same bytes once, so each memo ends differently. */
function createDistinctAudio(index) {
  const bytes = createSpeechWav();
  bytes.writeInt16LE(index, bytes.length - 2);
  return bytes;
}

async function listBodies({ services: { database, recordStore } }, recordType) {
  const rows = await database.query(
    'SELECT * FROM records WHERE record_type = ? AND has_text',
    [recordType],
  );
  return rows.map(row => recordStore.decryptRow(row).body).sort();
}

/**
 * Two linked phones of one account. In a round, each types entries, records a
 * memo and asks for a summary, without waiting for the server.
 */
export async function createWorkload(server, serverUrl) {
  const createPhone = plan =>
    server.createPhone({
      plan,
      serverUrl,
      clock: createTestClock({ now: Date.now(), timeZone: getNoonTimeZone() }),
    });
  const phones = [await createPhone('pro'), await createPhone()];
  const { id: journalId } = await phones[0].createJournal();
  await scanCode(phones[1], await showCode(phones[0]));
  await finishLink(...phones);
  await waitUntil(
    async () => (await phones[1].services.journals.listJournals()).length > 0,
  );

  const writtenBodies = [];
  const summaryRuns = [];
  const acknowledgedWrites = [];
  const errorCodes = [];
  let dayCount = 0;

  for (const { services } of phones) {
    const { writeBlobs } = services.api.sync;
    services.api.sync.writeBlobs = async request => {
      const reply = await writeBlobs(request);
      acknowledgedWrites.push(
        ...reply.results.filter(result => result.status === 'stored'),
      );
      return reply;
    };
    services.http.subscribe(
      ({ error }) => error && errorCodes.push(error.code),
    );
  }

  async function runRound(phone) {
    const dayIndex = dayCount++;
    const localDate = addLocalDays(FIRST_DATE, dayIndex);
    const journal = createJournalDriver(phone, journalId);
    for (let index = 0; index < ENTRIES_PER_ROUND; index++) {
      const body = `${localDate}/${index} ${SENTENCES}`;
      await journal.writeEntry(localDate, body);
      writtenBodies.push(body);
    }
    await phone.recordMemo(journalId, { bytes: createDistinctAudio(dayIndex) });
    writtenBodies.push(TRANSCRIPT);
    const summarize = () => journal.summarize('daily', localDate);
    summaryRuns.push({ summarize, outcome: summarize().catch(() => null) });
  }

  /** Makes the phones' own probes and retries fall due. */
  const advanceClocks = durationMs =>
    phones.forEach(phone => phone.clock.advance(durationMs));

  const waitUntilSynced = (recordType, expectedCount) =>
    waitUntil(async () => {
      advanceClocks(1000);
      const bodyLists = await Promise.all(
        phones.map(phone => listBodies(phone, recordType)),
      );
      return bodyLists.every(bodies => bodies.length >= expectedCount);
    }, 120_000);

  return {
    advanceClocks,
    acknowledgedWrites,
    errorCodes,

    async runRounds(roundCount) {
      for (let index = 0; index < roundCount; index++) {
        await Promise.all(phones.map(runRound));
      }
    },

    /** A summary is sent only after a tap, so the user repeats those that failed. */
    async waitForRecovery() {
      await waitUntilSynced('entry', writtenBodies.length);
      for (const { summarize, outcome } of summaryRuns) {
        if ((await outcome) === null) {
          await summarize();
        }
      }
      await waitUntilSynced('summary', dayCount);
    },

    getExpectedState: () => ({
      bodies: phones.map(() => [...writtenBodies].sort()),
      usage: { transcriptions: dayCount, summaries: dayCount },
      looseFiles: [],
    }),

    async readState() {
      const { usage } = await phones[0].services.account.refresh();
      const { transcriptions, summaries } = usage;
      for (const { services } of phones) {
        await services.transcriptions.waitUntilIdle();
      }
      return {
        bodies: await Promise.all(
          phones.map(phone => listBodies(phone, 'entry')),
        ),
        usage: { transcriptions, summaries },
        looseFiles: phones.flatMap(phone => phone.listLooseFiles()),
      };
    },
  };
}
