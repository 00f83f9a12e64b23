import fs from 'node:fs';
import { nodeCryptoAdapter } from '../dev/testing/testAdapters';
import { waitUntil } from '../dev/testing/waitUntil';
import { listMemos } from '../src/services/recording/memoTable';
import {
  createSyncPhone,
  failConnection,
  finishLink,
  getInvitation,
  getJoining,
  linkPhones,
  scanCode,
  showCode,
  syncPhones,
} from './support/syncPhones';
import { startTestServer } from './support/testServer';

let server, a, b;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  a = await createSyncPhone(server, { plan: 'pro' });
  b = await createSyncPhone(server);
  await a.writeEntry((await a.createJournal('Work')).id, 'written on a');
});

const listKeyIds = phone => phone.services.keyring.listKeyIds();

async function writeOwnJournal() {
  const journal = await b.createJournal('Dreams');
  await b.writeEntry(journal.id, 'written on b');
  return journal;
}

describe('a fresh phone', () => {
  test("shows the other phone's journals", async () => {
    await linkPhones(a, b);

    expect(await b.listJournalNames()).toEqual(['Work']);
    expect(await b.listBodies()).toEqual(['written on a']);
  });

  test('ends with both phones linked and syncing', async () => {
    await linkPhones(a, b);

    expect(getInvitation(a).status).toBe('linked');
    expect(getJoining(b).status).toBe('linked');
    expect(a.getSyncState().status).toBe('synced');
    expect(b.getSyncState().status).toBe('synced');
  });

  test('links on its timers alone', async () => {
    await b.services.linkJoining.scanCode(await showCode(a));

    await waitUntil(() => {
      [a, b].forEach(phone => phone.clock.advance(100));
      return [getInvitation(a), getJoining(b)].every(
        ({ status }) => status === 'linked',
      );
    });
    expect(b.getAccount().id).toBe(a.getAccount().id);
  });

  test('never sends the master key, the secret or any text', async () => {
    const qrText = await showCode(a);
    await scanCode(b, qrText);
    await finishLink(a, b);
    await syncPhones([a, b]);

    const { key } = a.services.keyring.getActiveKey();
    const serverView =
      JSON.stringify([a.traffic.requests, b.traffic.requests]) +
      (await server.database.dumpText());
    for (const secret of [
      nodeCryptoAdapter.encodeBase64(key),
      qrText.split(' ').at(-1),
      'written on a',
      '"Work"',
    ]) {
      expect(serverView).not.toContain(secret);
    }
  });

  test('leaves nothing of the exchange in either keychain', async () => {
    await linkPhones(a, b);

    for (const { adapters } of [a, b]) {
      expect((await adapters.keychain.listNames()).join()).not.toMatch(/link/);
    }
  });
});

describe('a phone with journals', () => {
  test('answers only after the user confirms', async () => {
    await writeOwnJournal();
    await b.services.linkJoining.scanCode(await showCode(a));

    expect(getJoining(b)).toMatchObject({
      status: 'confirming',
      merge: { hasJournals: true },
    });
    expect(b.listRequests('POST /link/:code/answer')).toEqual([]);
  });

  test('shares them, and keeps only the new key', async () => {
    await writeOwnJournal();
    await linkPhones(a, b);

    expect(await a.listJournalNames()).toEqual(['Dreams', 'Work']);
    expect(await b.listRecords()).toEqual(await a.listRecords());
    expect(listKeyIds(b)).toEqual(listKeyIds(a));
  });

  test('keeps its pending audio playable', async () => {
    const bytes = Buffer.alloc(4000, 'audio');
    await b.services.transcriptions.stop();
    await b.recordMemo((await writeOwnJournal()).id, { bytes });
    await linkPhones(a, b);

    const [memo] = await listMemos(b.services.database);
    const audio = await b.services.audioStore.withPlaintextCopy(memo, path =>
      fs.readFileSync(path),
    );
    expect(audio.includes(bytes)).toBe(true);
    expect([memo.keyId]).toEqual(listKeyIds(b));
    expect(b.listLooseFiles()).toHaveLength(1);
  });

  test('keeps its old key until a recording in progress has ended', async () => {
    const { recording, transcriptions, linkJoining } = b.services;
    await transcriptions.stop();
    await recording.start((await writeOwnJournal()).id);
    b.adapters.recorder.captureAudio(5000);
    await linkPhones(a, b);
    expect(listKeyIds(b)).toHaveLength(2);

    await recording.stop();
    await linkJoining.requestRun();

    const [memo] = await listMemos(b.services.database);
    expect(listKeyIds(b)).toEqual([memo.keyId]);
  });

  test('keeps one summary for a period, with its sources', async () => {
    const { id: journalId } = await b.createJournal();
    const { database, keyring, recordStore } = b.services;
    const deriveId = level =>
      keyring.deriveId('summary', journalId, level, '2027-01-04');
    const saveSummary = (level, sourceIds) =>
      database.runTransaction(transaction =>
        recordStore.saveRecord(transaction, {
          id: deriveId(level),
          recordType: 'summary',
          periodStart: '2027-01-04',
          periodEnd: '2027-01-04',
          createdAt: b.clock.now(),
          body: level,
          ...{ journalId, level, sourceIds },
        }),
      );
    await saveSummary('daily', []);
    await saveSummary('weekly', [deriveId('daily')]);
    await linkPhones(a, b);

    const summaries = await a.listRecords('summary');
    expect(
      summaries.sort((x, y) => x.level.localeCompare(y.level)),
    ).toMatchObject([
      { id: deriveId('daily') },
      { id: deriveId('weekly'), sourceIds: [deriveId('daily')] },
    ]);
  });

  describe('that exist only on the server', () => {
    beforeEach(async () => {
      await server.setPlan(b, 'pro');
      await writeOwnJournal();
      await b.services.sync.setEnabled(true);
      await b.sync();
      await b.reinstall();
    });

    test('downloads them before its account is erased', async () => {
      await linkPhones(a, b);

      expect(await a.listBodies()).toEqual(['written on a', 'written on b']);
    });

    test('refuses to link while its plan cannot download them', async () => {
      await server.setPlan(b, 'free');
      await scanCode(b, await showCode(a));

      expect(getJoining(b).errorCode).toBe('server_copy_unreachable');
    });
  });
});

describe('a code', () => {
  test('is refused after six minutes, and nothing is wiped', async () => {
    await writeOwnJournal();
    const qrText = await showCode(a);
    await server.callDevRoute('post', '/clock', { offsetSec: 360 });
    await scanCode(b, qrText);
    await server.callDevRoute('post', '/clock', { offsetSec: 0 });

    expect(getJoining(b).errorCode).toBe('link_expired');
    expect(await b.listBodies()).toEqual(['written on b']);
  });

  test('releases nothing after five minutes, even if the server allows it', async () => {
    await scanCode(b, await showCode(a));
    a.clock.setTime(a.clock.now() + 5 * 60_000);
    await finishLink(a, b);

    expect(a.listRequests('PUT /link/:code/key')).toEqual([]);
  });

  test('releases nothing once it is cancelled', async () => {
    const qrText = await showCode(a);
    await a.services.linkInvitation.cancel();
    await scanCode(b, qrText);
    await finishLink(a, b);

    expect(a.listRequests('PUT /link/:code/key')).toEqual([]);
  });

  test('links one of two phones that answer together', async () => {
    const c = await createSyncPhone(server);
    const qrText = await showCode(a);
    await Promise.all([scanCode(b, qrText), scanCode(c, qrText)]);
    await finishLink(a, b);
    await finishLink(a, c);

    expect([b, c].map(phone => getJoining(phone).status).sort()).toEqual([
      'failed',
      'linked',
    ]);
  });

  test('needs Pro', async () => {
    await showCode(b);

    expect(getInvitation(b).errorCode).toBe('plan_required');
  });
});

test('retries a completion whose reply is lost, and wipes nothing', async () => {
  await writeOwnJournal();
  b.interceptOnce('POST /link/:code/complete', ({ send }) =>
    send().then(failConnection),
  );
  await scanCode(b, await showCode(a));
  await finishLink(a, b);
  b.clock.advance(3000);
  await waitUntil(() => getJoining(b).status === 'linked');
  await syncPhones([a, b]);

  expect(await b.listBodies()).toEqual(['written on a', 'written on b']);
});

test('keeps its own key when the other account goes before completion', async () => {
  const keyIds = listKeyIds(b);
  b.interceptOnce('POST /link/:code/complete', async ({ send }) => {
    await a.services.api.account.deleteAccount();
    return send();
  });
  await scanCode(b, await showCode(a));
  await a.services.linkInvitation.requestRun();
  await b.services.linkJoining.requestRun();

  expect(getJoining(b).errorCode).toBe('link_expired');
  expect(listKeyIds(b)).toEqual(keyIds);
});

describe('a tampering server', () => {
  const createBase64 = byteCount =>
    nodeCryptoAdapter.encodeBase64(
      nodeCryptoAdapter.generateRandomBytes(byteCount),
    );

  test.each(['ephemeralPublicKey', 'devicePublicKey', 'mac'])(
    "gets no key by substituting the answer's %s",
    async field => {
      await scanCode(b, await showCode(a));
      a.intercept('GET /link/:code', async ({ send }) => {
        const link = await send();
        return {
          ...link,
          answer: { ...link.answer, [field]: createBase64(32) },
        };
      });
      await finishLink(a, b);

      expect(getInvitation(a).errorCode).toBe('link_unverified');
      expect(a.listRequests('PUT /link/:code/key')).toEqual([]);
      expect(a.getSyncState().status).toBe('off');
    },
  );

  test("gets no key by replaying an earlier link's answer", async () => {
    await linkPhones(a, b);
    const { reply } = a
      .listRequests('GET /link/:code')
      .find(request => request.reply.answer);
    a.traffic.requests.length = 0;
    a.intercept('GET /link/:code', async () => reply);
    await showCode(a);

    expect(getInvitation(a).errorCode).toBe('link_unverified');
    expect(a.listRequests('PUT /link/:code/key')).toEqual([]);
  });

  test('cannot give the new phone a key of its own', async () => {
    const keyIds = listKeyIds(b);
    b.intercept('GET /link/:code', async ({ send }) => ({
      ...(await send()),
      encryptedKey: createBase64(80),
    }));
    await scanCode(b, await showCode(a));

    expect(getJoining(b).errorCode).toBe('link_unverified');
    expect(listKeyIds(b)).toEqual(keyIds);
  });
});
