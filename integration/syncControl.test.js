import { waitUntil } from '../dev/testing/waitUntil';
import {
  createLinkedPair,
  createSyncPhone,
  syncPhones,
  writeEntries,
} from './support/syncPhones';
import { startTestServer } from './support/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const waitForBody = (phone, body) =>
  waitUntil(async () => (await phone.listBodies()).includes(body));
const waitForStatus = (phone, status) =>
  waitUntil(() => phone.getSyncState().status === status);

async function createSyncedPhone() {
  const phone = await createSyncPhone(server, { plan: 'pro' });
  await phone.writeEntry((await phone.createJournal()).id, 'first');
  await phone.services.sync.setEnabled(true);
  await phone.sync();
  return phone;
}

describe('the switch', () => {
  test('sends nothing until sync is turned on', async () => {
    const phone = await createSyncPhone(server, { plan: 'pro' });
    await phone.createJournal();
    await phone.sync();

    expect(phone.getSyncState().status).toBe('off');
    expect(await phone.services.api.sync.countBlobs()).toBe(0);
  });

  test('uploads existing records when sync is turned on', async () => {
    const phone = await createSyncedPhone();

    expect(await phone.services.api.sync.countBlobs()).toBe(2);
  });

  test('remembers the time of the last sync across a restart', async () => {
    const phone = await createSyncedPhone();
    await phone.goOffline();
    await phone.launch();

    expect(phone.getSyncState()).toMatchObject({
      status: 'offline',
      lastSyncedAt: phone.clock.now(),
    });
  });

  test("deletes the server's copy and keeps the phone's", async () => {
    const phone = await createSyncedPhone();
    await phone.services.sync.deleteServerCopy();
    await phone.sync();

    expect(await phone.services.api.sync.countBlobs()).toBe(0);
    expect(await phone.listBodies()).toEqual(['first']);
  });

  test('uploads everything again when sync returns after that', async () => {
    const phone = await createSyncedPhone();
    await phone.services.sync.deleteServerCopy();
    await phone.services.sync.setEnabled(true);
    await phone.sync();

    expect(await phone.services.api.sync.countBlobs()).toBe(2);
  });

  test("deletes nothing on the other phone with the server's copy", async () => {
    const { a, b } = await createLinkedPair(server);
    await a.services.sync.deleteServerCopy();
    await b.sync();

    expect(await b.listBodies()).toEqual(['first']);
  });
});

describe('triggers', () => {
  test('syncs on a change notification', async () => {
    const { a, b, entry } = await createLinkedPair(server, { isLive: true });
    await a.editEntry(entry.id, 'second');

    await expect(waitForBody(b, 'second')).resolves.toBe(true);
  });

  test.each([
    ['on foreground', phone => phone.adapters.appState.setState('active')],
    [
      'on reconnect',
      phone => [false, true].forEach(phone.adapters.network.setOnline),
    ],
    ['after five minutes', phone => phone.clock.advance(5 * 60_000)],
  ])('syncs %s', async (_, trigger) => {
    const { a, b, entry } = await createLinkedPair(server);
    await a.editEntry(entry.id, 'second');
    await a.sync();
    trigger(b);

    await expect(waitForBody(b, 'second')).resolves.toBe(true);
  });

  test('shows a failure and retries by itself', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const phone = await createSyncedPhone();
    phone.interceptOnce('GET /sync/blobs', async () => 'not a page');
    await phone.sync();
    expect(phone.getSyncState().status).toBe('failed');

    phone.clock.advance(2000);
    await waitForStatus(phone, 'synced');
  });

  test('pauses on a downgrade and resumes on an upgrade', async () => {
    const { a, b, entry } = await createLinkedPair(server, { isLive: true });
    await server.setPlan(a, 'free');
    await waitForStatus(b, 'paused');
    await b.editEntry(entry.id, 'while paused');
    await b.sync();
    expect(await a.listBodies()).toEqual(['first']);

    await server.setPlan(a, 'pro');
    await waitForBody(a, 'while paused');
  });

  test('pauses when the server refuses a plan that the phone still caches', async () => {
    const { a, b } = await createLinkedPair(server);
    await server.setPlan(a, 'free');
    await b.sync();

    await expect(waitForStatus(b, 'paused')).resolves.toBe(true);
  });
});

test('syncs once a keychain error at start-up has passed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const phone = await createSyncedPhone();
  const { keychain } = phone.adapters;
  const { getItem } = keychain;
  keychain.getItem = async name => {
    if (name === 'link-answer') {
      keychain.getItem = getItem;
      throw new Error('The keychain is unavailable');
    }
    return getItem(name);
  };
  await phone.launch();
  await waitUntil(() => keychain.getItem === getItem);

  await waitUntil(() => {
    phone.clock.advance(100);
    return phone.getSyncState().status !== 'syncing';
  });

  expect(phone.getSyncState().status).toBe('synced');
});

describe('before an erase', () => {
  test('finishes the upload in progress', async () => {
    const { a, b, journal } = await createLinkedPair(server);
    await writeEntries(a, journal.id, 700);

    expect(await a.services.sync.prepareForErase()).toEqual({
      unsentCount: 0,
      memoCount: 0,
    });
    await a.services.session.signOutAndErase();
    await b.sync();
    expect(await b.listBodies()).toHaveLength(701);
  });

  test('counts the texts and memos that cannot be sent', async () => {
    const { a, journal } = await createLinkedPair(server);
    await a.goOffline();
    await writeEntries(a, journal.id, 2);
    await a.recordMemo(journal.id);

    expect(await a.services.sync.prepareForErase()).toEqual({
      unsentCount: 2,
      memoCount: 1,
    });
  });
});

describe('a removed device', () => {
  let a, b;

  beforeEach(async () => {
    ({ a, b } = await createLinkedPair(server, { isLive: true }));
    const { deviceId } = b.services.credentials.getIdentity();
    await a.services.api.devices.revokeDevice(deviceId);
    await waitUntil(
      () => b.services.session.store.getState().reason === 'deviceRevoked',
    );
    await b.services.session.signIn();
  });

  test('keeps its journals', async () => {
    expect(await b.listBodies()).toEqual(['first']);
  });

  test('uploads them all to its new account', async () => {
    await server.setPlan(b, 'pro');
    await syncPhones([b]);

    expect(b.getAccount().id).not.toBe(a.getAccount().id);
    expect(await b.services.api.sync.countBlobs()).toBe(2);
  });
});

describe('a reinstall', () => {
  test('offers to restore the synced journals', async () => {
    const phone = await createSyncedPhone();
    await phone.reinstall();

    expect(await phone.services.syncNotices.hasJournalsToRestore()).toBe(true);
  });

  test('restores them with the key that the keychain kept', async () => {
    const phone = await createSyncedPhone();
    await phone.reinstall();
    await phone.services.sync.setEnabled(true);
    await phone.sync();

    expect(await phone.listBodies()).toEqual(['first']);
  });

  test('offers nothing to an account that never synced', async () => {
    const phone = await createSyncPhone(server);
    await phone.reinstall();

    expect(await phone.services.syncNotices.hasJournalsToRestore()).toBe(false);
  });
});
