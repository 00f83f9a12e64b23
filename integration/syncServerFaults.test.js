import { runMaintenanceQuery } from '../dev/stack/database';
import { waitUntil } from '../dev/testing/waitUntil';
import {
  createLinkedPair,
  createSyncPhone,
  failConnection,
  linkPhones,
  syncPhones,
  writeEntries,
} from './support/syncPhones';
import { startTestServer } from './support/testServer';

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

describe('a server restored from a backup', () => {
  let a, b, journal, entry, databaseName;

  async function copyDatabase(sourceName, targetName) {
    await server.instance.stop();
    await runMaintenanceQuery(
      `DROP DATABASE IF EXISTS ${targetName} WITH (FORCE)`,
    );
    await runMaintenanceQuery(
      `CREATE DATABASE ${targetName} TEMPLATE ${sourceName}`,
    );
    await server.restart();
  }

  const restoreBackup = () =>
    copyDatabase(`${databaseName}_backup`, databaseName);

  beforeEach(async () => {
    databaseName = new URL(server.database.url).pathname.slice(1);
    ({ a, b, journal, entry } = await createLinkedPair(server));
    await copyDatabase(databaseName, `${databaseName}_backup`);
  });
  afterEach(() => runMaintenanceQuery(`DROP DATABASE ${databaseName}_backup`));

  test('gets back the 50 entries that it lost', async () => {
    await writeEntries(a, journal.id, 50);
    await a.sync();
    await restoreBackup();
    await syncPhones([a, b]);

    expect(await a.listBodies()).toHaveLength(51);
    expect(await b.listRecords()).toEqual(await a.listRecords());
  });

  test('gets back an edit, with no conflict copy of the old text', async () => {
    await a.editEntry(entry.id, 'second');
    await a.sync();
    await restoreBackup();
    await syncPhones([a, b]);

    expect(await b.listBodies()).toEqual(['second']);
  });

  test('gets back a write that no cursor covered yet', async () => {
    a.interceptOnce('POST /sync/blobs', async ({ send }) => {
      const { results } = await send();
      a.interceptOnce('GET /sync/blobs', failConnection);
      return { results };
    });
    await a.editEntry(entry.id, 'second');
    await a.services.sync.waitUntilIdle();
    await restoreBackup();
    await syncPhones([a, b]);

    expect(await b.listBodies()).toEqual(['second']);
  });

  test('loses no synced text to a phone that edited the restored version', async () => {
    await a.editEntry(entry.id, 'lost by the server');
    await a.sync();
    await restoreBackup();
    await b.editEntry(entry.id, 'draft');
    await b.editEntry(entry.id, 'from b');
    await syncPhones([b, a]);

    expect(await b.listBodies()).toEqual(['from b', 'lost by the server']);
  });
});

test('delivers an edit made during a database outage without being asked', async () => {
  const a = await createSyncPhone(server, { plan: 'pro' });
  const b = await createSyncPhone(server);
  const journal = await a.createJournal();
  await linkPhones(a, b);
  const name = new URL(server.database.url).pathname.slice(1);
  await runMaintenanceQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runMaintenanceQuery(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
  );
  await a.writeEntry(journal.id, 'during the outage');
  await waitUntil(() =>
    ['failed', 'offline'].includes(a.getSyncState().status),
  );

  await runMaintenanceQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  await waitUntil(async () => {
    [a, b].forEach(phone => phone.clock.advance(10_000));
    await Promise.all([a, b].map(phone => phone.services.sync.waitUntilIdle()));
    return (await b.listBodies()).length > 0;
  });

  expect(await b.listBodies()).toEqual(['during the outage']);
});

describe('two instances on one database', () => {
  let a, b, journal, secondInstance;

  beforeEach(async () => {
    secondInstance = await server.startInstance();
    a = await createSyncPhone(server, { plan: 'pro', isLive: true });
    b = await createSyncPhone(server, {
      serverUrl: secondInstance.url,
      isLive: true,
    });
    journal = await a.createJournal();
    await linkPhones(a, b);
  });

  test('notifies a phone on one of an edit sent to the other', async () => {
    // The second entry cannot arrive with the sync that follows the handshake.
    for (const body of ['first', 'second']) {
      await a.writeEntry(journal.id, body);
      await waitUntil(async () => (await b.listBodies()).includes(body));
    }

    expect(await b.listBodies()).toEqual(['first', 'second']);
  });

  test('loses nothing when an instance is killed during an upload', async () => {
    let batchCount = 0;
    a.intercept('POST /sync/blobs', ({ send }) =>
      ++batchCount === 2
        ? Promise.allSettled([send(), server.instance.kill()]).then(
            failConnection,
          )
        : send(),
    );
    await writeEntries(a, journal.id, 1200);
    await waitUntil(() => a.getSyncState().status === 'offline');

    a.adapters.serverUrl = secondInstance.url;
    await a.launch();
    await syncPhones([a, b]);

    expect(await b.listBodies()).toHaveLength(1200);
    expect(await b.listRecords()).toEqual(await a.listRecords());
  });

  test('receives notifications again after its instance restarts', async () => {
    await server.instance.kill();
    await server.restart();
    await b.writeEntry(journal.id, 'after the restart');

    // Ten seconds cover the reconnect delays, and stay below the polling interval.
    let advancedMs = 0;
    await waitUntil(async () => {
      if ((advancedMs += 100) <= 10_000) {
        a.clock.advance(100);
      }
      return (await a.listBodies()).length > 0;
    });
    expect(await a.listBodies()).toEqual(['after the restart']);
  });
});
