import { createStore } from 'zustand/vanilla';
import { generateId } from '../crypto/ids';
import { getMetadata, setMetadata } from '../database/metadata';

const METADATA_NAME = 'unansweredSummaryRequests';
/** As long as the server recognizes a request that it has charged. */
const LIFETIME_MS = 24 * 3600_000;

/** The stored request for the period `key`, if sending it again can be free. */
export const findUnansweredRequest = (requests, key, now) =>
  requests.find(request => request.key === key && now < request.expiresAt);

/**
 * Keeps the id of each summary request until its result is stored. The server
 * charges an id once, so a reply that was lost costs no second summary.
 */
export function createSummaryRequests({ database, crypto, clock }) {
  const store = createStore(() => ({ requests: [] }));

  const listRequests = async executor =>
    (await getMetadata(executor, METADATA_NAME)) ?? [];

  /** Replaces the request for `key` with `newRequests`, and drops expired ones. */
  async function replaceRequest(key, newRequests) {
    const requests = await database.runTransaction(async transaction => {
      const updatedRequests = (await listRequests(transaction))
        .filter(item => item.key !== key && clock.now() < item.expiresAt)
        .concat(newRequests);
      await setMetadata(transaction, METADATA_NAME, updatedRequests);
      return updatedRequests;
    });
    store.setState({ requests });
  }

  return {
    store,

    /** Resolves to the id to send: that of the unanswered request, or a new one. */
    async openRequest(key) {
      const now = clock.now();
      const { requests } = store.getState();
      const id =
        findUnansweredRequest(requests, key, now)?.id ?? generateId(crypto);
      await replaceRequest(key, [{ key, id, expiresAt: now + LIFETIME_MS }]);
      return id;
    },

    closeRequest: key => replaceRequest(key, []),

    async start() {
      store.setState({ requests: await listRequests(database) });
    },

    stop: () => store.setState({ requests: [] }),
  };
}
