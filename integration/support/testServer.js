import axios from 'axios';
import { createTestDatabase } from '../../dev/stack/database';
import { buildServer, startServer } from '../../dev/stack/server';
import { createSignedInPhone } from '../../dev/testing/phone';
import { createTestClock } from '../../dev/testing/testClock';

/**
 * The server's dev entry on a database of its own, or on `database`. Call
 * `stop` when done: it drops the database.
 */
export async function startTestServer({
  environment,
  isRelease,
  database,
} = {}) {
  database ??= await createTestDatabase();
  const options = {
    binaryPath: await buildServer({ isRelease }),
    databaseUrl: database.url,
    environment,
  };
  const instances = [];

  /** Starts a further instance on the same database. */
  async function startInstance(overrides) {
    const instance = await startServer({ ...options, ...overrides });
    instances.push(instance);
    return instance;
  }

  const server = {
    database,
    instance: await startInstance(),
    startInstance,

    callDevRoute: (method, path, data) =>
      axios({
        method,
        url: `${server.instance.url}/dev${path}`,
        data,
        adapter: 'http',
      }),

    async setPlan(phone, plan) {
      const { account } = phone.services;
      const { id } = account.store.getState().account;
      await server.callDevRoute('post', `/accounts/${id}/plan`, { plan });
      await account.refresh();
    },

    /** A signed-in phone whose clock starts at the real time and stands still. */
    async createPhone({ plan, ...phoneOptions } = {}) {
      const phone = await createSignedInPhone({
        serverUrl: server.instance.url,
        clock: createTestClock({ now: Date.now() }),
        ...phoneOptions,
      });
      if (plan) {
        await server.setPlan(phone, plan);
      }
      return phone;
    },

    /** Starts the main instance again on its port, after `instance.kill()`. */
    async restart() {
      server.instance = await startInstance({ port: server.instance.port });
    },

    async stop() {
      await Promise.all(instances.map(instance => instance.stop()));
      await database.drop();
    },
  };
  return server;
}
