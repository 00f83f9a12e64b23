import * as fc from 'fast-check';
import {
  listVisibleWords,
  simulate,
  stepsArbitrary,
} from './support/syncSimulation';
import { startTestServer } from './support/testServer';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);
const SEEDS = Array.from(
  { length: SEED_COUNT },
  (_, index) => FIRST_SEED + index,
);

let server;

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'warn' } });
});
afterAll(() => server.stop());

test.each(SEEDS)(
  'three phones converge and lose no text: seed %i',
  async seed => {
    const [steps] = await fc.sample(stepsArbitrary, {
      seed,
      numRuns: 1,
      unbiased: true,
    });

    const { phones, keptWords } = await simulate(server, steps);

    const records = await phones[0].listRecords();
    for (const phone of phones) {
      expect(phone.getSyncState()).toMatchObject({
        status: 'synced',
        blockedCount: 0,
      });
      expect(await phone.listRecords()).toEqual(records);
    }
    expect(await listVisibleWords(phones[0])).toEqual(
      expect.arrayContaining(keptWords),
    );
  },
  120_000,
);
