import {
  createLinkedPair,
  failConnection,
  writeEntries,
} from './support/syncPhones';
import { startTestServer } from './support/testServer';

const TIMEOUT_MS = 600_000;

let server, a, b, journal;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  ({ a, b, journal } = await createLinkedPair(server));
  await a.goOffline();
  a.traffic.requests.length = b.traffic.requests.length = 0;
});

const countEntries = async phone =>
  (await phone.services.journals.listJournals())[0].entryCount;

const countSyncRequests = ({ traffic }) =>
  traffic.requests.filter(({ route }) => route.includes('/sync/')).length;

/** Syncs, with the connection and then the app ending after `requestCount` requests. */
async function syncUntilKilled(phone, route, requestCount) {
  let remainingCount = requestCount;
  phone.intercept(route, ({ send }) =>
    remainingCount-- > 0 ? send() : failConnection(),
  );
  await phone.sync();
  await phone.goOffline();
  phone.traffic.interceptor = null;
  await phone.launch();
}

async function syncAndListProgress(phone) {
  const fractions = new Set();
  phone.services.sync.store.subscribe(({ progress }) => {
    if (progress?.totalCount > 0) {
      fractions.add(progress.completedCount / progress.totalCount);
    }
  });
  await phone.sync();
  return [...fractions];
}

test(
  'syncs 10,000 entries with progress, an interruption and at most 30 requests each way',
  async () => {
    await writeEntries(a, journal.id, 10_000);

    for (const [phone, route] of [
      [a, 'POST /sync/blobs'],
      [b, 'GET /sync/blobs'],
    ]) {
      await syncUntilKilled(phone, route, 8);
      const fractions = await syncAndListProgress(phone);

      expect(fractions).toHaveLength(12);
      expect(fractions).toEqual([...fractions].sort((x, y) => x - y));
      expect(countSyncRequests(phone)).toBeLessThanOrEqual(30);
    }
    expect(await countEntries(b)).toBe(10_001);
  },
  TIMEOUT_MS,
);

test(
  'resumes a first sync of 5,000 records at page 4',
  async () => {
    await writeEntries(a, journal.id, 5000);
    await a.sync();
    await syncUntilKilled(b, 'GET /sync/blobs', 3);
    const thirdPage = b.listRequests('GET /sync/blobs')[2].reply;
    b.traffic.requests.length = 0;

    await b.sync();

    const requests = b.listRequests('GET /sync/blobs');
    expect(requests[0].params.since).toBe(thirdPage.cursor);
    expect(requests.flatMap(({ reply }) => reply.blobs)).toHaveLength(3500);
    expect(await countEntries(b)).toBe(5001);
  },
  TIMEOUT_MS,
);

test(
  'splits entries of the greatest length into batches that the server accepts',
  async () => {
    for (let index = 0; index < 80; index++) {
      await a.writeEntry(journal.id, '😀'.repeat(20_000));
    }
    await a.sync();
    await b.sync();

    expect(a.listRequests('POST /sync/blobs')).toHaveLength(2);
    expect(await countEntries(b)).toBe(81);
  },
  TIMEOUT_MS,
);
