import { AxiosError, getAdapter } from 'axios';
import { waitUntil } from '../../dev/testing/waitUntil';

const sendHttpRequest = getAdapter('http');

const createSilentSocket = () =>
  Object.assign(new EventTarget(), { send() {}, close() {} });

/** 'METHOD /path', with a link code replaced by `:code`. */
const getRoute = ({ method, url }) =>
  `${method.toUpperCase()} ${url.replace(/^\/link\/[^/]+/, '/link/:code')}`;

/** For an interceptor: the request, or its reply, does not arrive. */
export function failConnection() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * A phone whose traffic a test can watch and change. `phone.interceptor`, if
 * set, is called with `{route, body, params, send}`; `send(body?)` resolves to
 * the real server's reply. Without `isLive` the phone gets no notifications,
 * so it syncs only when it changes something or the test asks.
 */
export async function createSyncPhone(server, { isLive, ...options } = {}) {
  const traffic = { requests: [], interceptor: null };

  async function httpAdapter(config) {
    const body = config.data && JSON.parse(config.data);
    const request = { route: getRoute(config), body, params: config.params };
    let response = { status: 200, headers: {}, config };
    async function send(sentBody = body) {
      const data = sentBody && JSON.stringify(sentBody);
      response = await sendHttpRequest({ ...config, data });
      request.reply = response.data && JSON.parse(response.data);
      return request.reply;
    }
    traffic.requests.push(request);
    const data = await (traffic.interceptor?.({ ...request, send }) ?? send());
    return { ...response, data };
  }

  const createWebSocket = isLive
    ? url => new WebSocket(url)
    : createSilentSocket;
  const phone = await server.createPhone({
    ...options,
    adapters: { transport: { httpAdapter, createWebSocket } },
  });

  return Object.assign(phone, {
    traffic,

    listRequests: route =>
      traffic.requests.filter(request => request.route === route),

    /** Passes every request for `route` to `handler`, until the next call. */
    intercept(route, handler) {
      traffic.interceptor = request =>
        request.route === route ? handler(request) : request.send();
    },

    interceptOnce(route, handler) {
      phone.intercept(route, request => {
        traffic.interceptor = null;
        return handler(request);
      });
    },

    async goOffline() {
      await phone.services.sync.waitUntilIdle();
      phone.adapters.network.setOnline(false);
    },

    /** Reconnects if needed, and resolves once the sync has ended. */
    sync() {
      phone.adapters.network.setOnline(true);
      return phone.services.sync.requestSync();
    },

    /** iOS removes an app's files and preferences, and keeps its keychain items. */
    async reinstall() {
      phone.kill();
      await phone.adapters.database.remove();
      phone.adapters.settingsStorage.items.clear();
      await (await phone.launch()).session.signIn();
    },

    getSyncState: () => phone.services.sync.store.getState(),
    getAccount: () => phone.services.account.store.getState().account,

    async editEntry(id, body) {
      const { drafts, entries } = phone.services;
      const draft = drafts.openDraft({ entry: await entries.getEntry(id) });
      draft.setBody(body);
      await draft.close();
    },

    /** The readable records that are not deleted, in the order of their ids. */
    async listRecords(recordType) {
      const { database, recordStore } = phone.services;
      const rows = await database.query(
        `SELECT * FROM records
         WHERE NOT is_deleted AND record_type = coalesce(?, record_type) ORDER BY id`,
        [recordType ?? null],
      );
      return rows.map(recordStore.decryptRow).filter(Boolean);
    },

    listBodies: async () =>
      (await phone.listRecords('entry')).map(entry => entry.body).sort(),

    listJournalNames: async () =>
      (await phone.listRecords('journal')).map(journal => journal.name).sort(),
  });
}

export const getInvitation = phone =>
  phone.services.linkInvitation.store.getState();
export const getJoining = phone => phone.services.linkJoining.store.getState();

/** Shows a new code on `phone` and resolves to the text of its QR code. */
export async function showCode(phone) {
  await phone.services.linkInvitation.cancel();
  await phone.services.linkInvitation.showCode();
  return getInvitation(phone).qrText;
}

/** Scans `qrText` and agrees to the merge, if the phone asks. */
export async function scanCode(phone, qrText) {
  await phone.services.linkJoining.scanCode(qrText);
  await phone.services.linkJoining.confirmMerge();
}

/** Lets each side take its next steps, as its poll timer would. */
export async function finishLink(oldPhone, newPhone) {
  await newPhone.services.linkJoining.requestRun();
  await oldPhone.services.linkInvitation.requestRun();
  await newPhone.services.linkJoining.requestRun();
  await oldPhone.services.linkInvitation.requestRun();
}

export async function linkPhones(oldPhone, newPhone) {
  await scanCode(newPhone, await showCode(oldPhone));
  await finishLink(oldPhone, newPhone);
  await syncPhones([oldPhone, newPhone]);
}

/** Syncs the phones in turn until a whole round uploads nothing. */
export function syncPhones(phones) {
  const countUploads = () =>
    phones.flatMap(phone => phone.listRequests('POST /sync/blobs')).length;
  return waitUntil(async () => {
    await Promise.all(phones.map(phone => phone.services.sync.waitUntilIdle()));
    const uploadCount = countUploads();
    for (const phone of phones) {
      await phone.sync();
    }
    return countUploads() === uploadCount;
  });
}

/** Two linked phones that share the journal "Personal" and the entry "first". */
export async function createLinkedPair(server, options) {
  const a = await createSyncPhone(server, { plan: 'pro', ...options });
  const b = await createSyncPhone(server, options);
  const journal = await a.createJournal();
  const entry = await a.writeEntry(journal.id, 'first');
  await linkPhones(a, b);
  return { a, b, journal, entry };
}

/** Writes `entryCount` short entries in one transaction. */
export function writeEntries(phone, journalId, entryCount) {
  const { database, entryWriter } = phone.services;
  return database.runTransaction(async transaction => {
    for (let index = 0; index < entryCount; index++) {
      await entryWriter.saveEntry(transaction, {
        ...entryWriter.buildEntry({ journalId, kind: 'text' }),
        body: `entry ${index}`,
      });
    }
  });
}
