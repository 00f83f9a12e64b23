import { AxiosError, CanceledError } from 'axios';

const DAY_MS = 24 * 3600_000;
const LIMITS = {
  free: {
    transcriptionsPerDay: 3,
    maxRecordingSec: 120,
    summariesPerDay: 1,
    journalCount: 1,
    sync: false,
    pdfExport: false,
  },
  comfort: {
    transcriptionsPerDay: 20,
    maxRecordingSec: 600,
    summariesPerDay: 5,
    journalCount: 3,
    sync: false,
    pdfExport: false,
  },
  pro: {
    transcriptionsPerDay: null,
    maxRecordingSec: 1800,
    summariesPerDay: 20,
    journalCount: null,
    sync: true,
    pdfExport: true,
  },
};

export const createErrorReply = (status, code, details = {}) => ({
  status,
  data: { code, message: `code=${code}`, ...details },
});

/**
 * An in-memory stand-in for screen and service tests. It knows accounts and
 * sessions; a test scripts any other route with `setHandler`.
 */
export function createFakeApi({ clock, plan = 'free' }) {
  const accountsByDeviceId = new Map();
  /** Keyed by 'METHOD /path'. */
  const handlers = new Map();

  const fake = {
    plan,
    usage: { transcriptions: 0, recordingSec: 0, summaries: 0 },
    isReachable: true,
    /** Answers every request for an existing account with 410. */
    isAccountGone: false,
    requests: [],
    /** `handler({body, params, account})` resolves to `{status?, data?, headers?}`. */
    setHandler: (route, handler) => handlers.set(route, handler),
    listRequests: route =>
      fake.requests.filter(request => request.route === route),
    httpAdapter,
  };

  function describeAccount(account) {
    const now = clock.now();
    return {
      ...account,
      plan: fake.plan,
      entitledPlan: fake.plan,
      limits: LIMITS,
      usage: { date: new Date(now).toISOString().slice(0, 10), ...fake.usage },
      resetsAt: new Date(now - (now % DAY_MS) + DAY_MS).toISOString(),
      deviceCount: 1,
    };
  }

  handlers.set('GET /health', () => ({}));
  handlers.set('POST /stats', () => ({ status: 204 }));
  handlers.set('GET /account', ({ account }) => ({ data: account }));
  handlers.set('GET /sync/status', () => ({ data: { blobCount: 0 } }));
  handlers.set('GET /devices', ({ account }) => ({
    data: {
      devices: [
        {
          id: account.id,
          name: 'iPhone 16',
          linkedAt: new Date(clock.now()).toISOString(),
          isCurrent: true,
        },
      ],
    },
  }));
  handlers.set('DELETE /account', () => ({ status: 204 }));
  handlers.set('GET /account/email', () => ({
    data: { isAvailable: false, address: null, pendingAddress: null },
  }));
  handlers.set('DELETE /auth/session', () => ({ status: 204 }));
  handlers.set('POST /auth/session', ({ body: { deviceId, timeZone } }) => {
    if (!accountsByDeviceId.has(deviceId)) {
      accountsByDeviceId.set(deviceId, { id: crypto.randomUUID(), timeZone });
    }
    return {
      data: {
        token: `${deviceId}.${fake.requests.length}`,
        accountId: accountsByDeviceId.get(deviceId).id,
        expiresAt: new Date(clock.now() + 30 * DAY_MS).toISOString(),
      },
    };
  });

  function handleRequest({ method, url, data, params, headers }) {
    const route = `${method.toUpperCase()} ${url}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const token = headers.Authorization?.replace('Bearer ', '');
    const account = accountsByDeviceId.get(
      token?.split('.')[0] ?? body?.deviceId,
    );
    fake.requests.push({ route, body, params, token });
    if (account && fake.isAccountGone) {
      return createErrorReply(410, 'account_gone');
    }
    const handler =
      handlers.get(route) ?? (() => createErrorReply(404, 'not_found'));
    return handler({
      body,
      params,
      account: account && describeAccount(account),
    });
  }

  async function httpAdapter(config) {
    if (!fake.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const cancellation = new Promise((_, reject) =>
      config.signal?.addEventListener('abort', () =>
        reject(new CanceledError()),
      ),
    );
    const reply = await Promise.race([handleRequest(config), cancellation]);
    const response = { status: 200, headers: {}, config, ...reply };
    if (response.status >= 400) {
      throw new AxiosError(
        'Request failed',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  }

  return fake;
}
