import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { runQuery } from '../dev/stack/database';
import { waitUntil } from '../dev/testing/waitUntil';
import { startMockEngine } from './support/mockEngine';
import { createPostgresCluster } from './support/postgresCluster';
import { startTcpProxy } from './support/tcpProxy';
import { startTestServer } from './support/testServer';
import { createWorkload } from './support/workload';

const ACCOUNT_COUNT = 4;

let cluster, engine, server, proxy, audioDirectory, workloads;

jest.setTimeout(300_000);

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  audioDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'hushleaf-audio-'));
  cluster = await createPostgresCluster();
  engine = await startMockEngine();
  server = await startTestServer({
    database: cluster,
    environment: {
      AUDIO_DIRECTORY: audioDirectory,
      SPEECH_ENGINE_URL: engine.url,
      SUMMARY_ENGINE_URL: engine.url,
    },
  });
  proxy = await startTcpProxy(server.instance.port);
  workloads = await Promise.all(
    Array.from({ length: ACCOUNT_COUNT }, () =>
      createWorkload(server, proxy.url),
    ),
  );
});

afterEach(async () => {
  await Promise.all([proxy.stop(), engine.stop()]);
  await server.stop();
  fs.rmSync(audioDirectory, { recursive: true });
});

const runRounds = roundCount =>
  Promise.all(workloads.map(workload => workload.runRounds(roundCount)));

const hasErrorCode = code =>
  workloads.some(workload => workload.errorCodes.includes(code));

/** Phones upload again what a server lost, but then under another sequence. */
async function listLostWrites() {
  const rows = await runQuery(
    cluster.url,
    'SELECT id, sequence::int FROM sync_blobs',
  );
  const sequences = new Map(rows.map(row => [row.id, row.sequence]));
  return workloads
    .flatMap(workload => workload.acknowledgedWrites)
    .filter(write => sequences.get(write.id) !== write.sequence);
}

const FAULTS = {
  'the server is killed': {
    inject: () => server.instance.kill(),
    isObserved: () => hasErrorCode('offline'),
    repair: () => server.restart(),
  },
  'PostgreSQL crashes': {
    inject: () => cluster.crash(),
    isObserved: () => hasErrorCode('service_unavailable'),
    repair: () => cluster.start(),
  },
  'the engines fail': {
    inject: () => (engine.mode = 'fail'),
    isObserved: () => hasErrorCode('engine_unavailable'),
    repair: () => engine.restart(),
  },
  'the engines stall': {
    inject: () => (engine.mode = 'stall'),
    isObserved: () => engine.countStalledRequests() >= ACCOUNT_COUNT,
    repair: () => engine.restart(),
  },
  'the audio directory is full': {
    async inject() {
      const instance = await server.startInstance({ maxFileBytes: 16_384 });
      proxy.setTarget(instance.port);
    },
    isObserved: () => hasErrorCode('service_unavailable'),
    repair: () => proxy.setTarget(server.instance.port),
  },
  'connections drop during uploads': {
    inject: () => (proxy.mode = 'dropUploads'),
    isObserved: () => hasErrorCode('offline'),
    repair: () => (proxy.mode = 'forward'),
  },
  'replies are lost': {
    inject: () => (proxy.mode = 'dropReplies'),
    isObserved: () => hasErrorCode('offline'),
    repair: () => (proxy.mode = 'forward'),
  },
};

test.each(Object.entries(FAULTS))(
  'no text is lost, no failure is charged and no audio remains when %s',
  async (name, fault) => {
    await runRounds(3);
    await waitUntil(() => engine.requestCount >= 2 * ACCOUNT_COUNT);

    await fault.inject();
    await runRounds(2);
    await waitUntil(() => {
      workloads.forEach(workload => workload.advanceClocks(20));
      return fault.isObserved();
    });
    await fault.repair();
    await runRounds(2);
    await Promise.all(workloads.map(workload => workload.waitForRecovery()));

    for (const workload of workloads) {
      expect(await workload.readState()).toEqual(workload.getExpectedState());
    }
    expect(await listLostWrites()).toEqual([]);
    expect(fs.readdirSync(audioDirectory)).toEqual([]);
  },
);
