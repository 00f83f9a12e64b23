import { createErrorReply } from '../../../../dev/api.fake';
import {
  createPhone,
  createSignedInPhone,
} from '../../../../dev/testing/phone';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const DAY_MS = 24 * 3600_000;

let phone, journalId;

const getSessionState = () => phone.services.session.store.getState();
const listKeychainNames = () => phone.adapters.keychain.listNames();
const countRecords = async () =>
  (await phone.services.database.query('SELECT id FROM records')).length;

async function refreshAccount() {
  await phone.services.account.requestRefresh();
  await phone.services.session.waitUntilIdle();
}

async function rejectOneRequest(reply) {
  phone.api.setHandler('GET /devices', () => reply);
  await phone.services.api.devices.listDevices().catch(() => {});
  await phone.services.session.waitUntilIdle();
}

test('stores the keys before the first request', async () => {
  phone = createPhone();
  phone.api.isReachable = false;
  const { session } = await phone.launch();
  await expect(session.signIn()).rejects.toMatchObject({ code: 'offline' });
  expect(await listKeychainNames()).toEqual([
    expect.stringMatching(/^master-key\./),
    'device-identity',
  ]);
});

describe('on a phone with a journal', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone();
    journalId = (await phone.createJournal()).id;
  });

  test('opens signed in without a connection', async () => {
    phone.api.isReachable = false;
    await phone.launch();
    expect(getSessionState().status).toBe('signedIn');
  });

  test('returns to the same journals after signing out and in', async () => {
    await phone.services.session.signOut();
    const { session, journals } = await phone.launch();
    expect(getSessionState()).toEqual({
      status: 'signedOut',
      reason: 'signedOut',
    });
    await session.signIn();
    expect(await journals.listJournals()).toMatchObject([{ name: 'Personal' }]);
  });

  test('renews a token that expires within a week', async () => {
    const token = await phone.services.credentials.getToken();
    phone.clock.setTime(phone.clock.now() + 24 * DAY_MS);
    expect(await phone.services.credentials.getToken()).not.toBe(token);
  });

  test.each([
    ['unauthorized', 'unauthorized'],
    ['device_revoked', 'deviceRevoked'],
  ])('asks for sign-in and keeps the data on %s', async (code, reason) => {
    await rejectOneRequest(createErrorReply(401, code));
    expect([getSessionState(), await countRecords()]).toEqual([
      { status: 'signedOut', reason },
      1,
    ]);
  });

  test('saves a recording in progress when the session ends', async () => {
    await phone.services.recording.start(journalId);
    phone.adapters.recorder.captureAudio(4000);
    await rejectOneRequest(createErrorReply(401, 'unauthorized'));
    expect(await phone.listEntries(journalId)).toMatchObject([
      { durationSec: 4, memo: { hasAudio: true } },
    ]);
  });

  test.each([
    ['an expired link code', createErrorReply(410, 'link_expired')],
    ["a proxy's 410 page", { status: 410, data: '<html>account_gone</html>' }],
  ])('erases nothing on %s', async (_, reply) => {
    await rejectOneRequest(reply);
    expect([getSessionState().status, await countRecords()]).toEqual([
      'signedIn',
      1,
    ]);
  });

  test('erases keys, records and audio when the account is gone', async () => {
    await phone.recordMemo(journalId);
    phone.api.isAccountGone = true;
    await refreshAccount();
    expect(getSessionState()).toEqual({
      status: 'signedOut',
      reason: 'accountGone',
    });
    expect([
      await listKeychainNames(),
      await countRecords(),
      phone.listLooseFiles(),
    ]).toEqual([[], 0, []]);
  });

  test('erases on request although the device is revoked already', async () => {
    const { deviceId } = phone.services.credentials.getIdentity();
    phone.api.setHandler(`DELETE /devices/${deviceId}`, () =>
      createErrorReply(401, 'device_revoked'),
    );
    await phone.services.session.signOutAndErase();
    expect(await countRecords()).toBe(0);
  });

  test('finishes an erase that was killed', async () => {
    const wasKilled = Promise.withResolvers();
    jest
      .spyOn(phone.adapters.database, 'remove')
      .mockImplementationOnce(() => wasKilled.resolve(phone.kill()));
    phone.services.session.deleteAccount();
    await wasKilled.promise;
    await phone.launch();
    expect([getSessionState().reason, await countRecords()]).toEqual([
      'accountGone',
      0,
    ]);
  });

  test("ignores a late account_gone for the previous account's token", async () => {
    const lateReply = Promise.withResolvers();
    const request = rejectOneRequest(lateReply.promise);
    await waitUntil(() => phone.api.listRequests('GET /devices').length);
    await phone.services.session.deleteAccount();
    await phone.services.session.signIn();
    lateReply.resolve(createErrorReply(410, 'account_gone'));
    await request;
    expect(getSessionState().status).toBe('signedIn');
  });

  test('creates no key and erases nothing when the keychain is empty', async () => {
    phone.adapters.keychain.items.clear();
    await (await phone.launch()).session.signIn();
    expect([
      getSessionState().status,
      await listKeychainNames(),
      await countRecords(),
    ]).toEqual(['keyMissing', [], 1]);
  });

  test('does not take a keychain error for a missing key', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest
      .spyOn(phone.adapters.keychain, 'getItem')
      .mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
    const { session } = await phone.launch();
    expect(getSessionState().status).toBe('startFailed');
    await session.start();
    expect(getSessionState().status).toBe('signedIn');
  });

  test('keeps the key after a reinstall', async () => {
    const keyIds = phone.services.keyring.listKeyIds();
    await phone.services.database.remove();
    const { session, keyring } = await phone.launch();
    await session.signIn();
    expect(keyring.listKeyIds()).toEqual(keyIds);
  });
});
