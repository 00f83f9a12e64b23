import { createErrorReply } from '../../../../dev/api.fake';
import { createSignedInPhone } from '../../../../dev/testing/phone';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const ROUTE = 'POST /transcriptions';
const HOUR_MS = 3600_000;

let phone, journalId;

beforeEach(async () => {
  phone = await createSignedInPhone();
  journalId = (await phone.createJournal()).id;
  setReply(createTranscriptReply('Spoken words'));
});

const setReply = reply => phone.api.setHandler(ROUTE, () => reply);
const countUploads = () => phone.api.listRequests(ROUTE).length;
const getEntry = async () => (await phone.listEntries(journalId))[0];

function createTranscriptReply(text) {
  return {
    data: { id: crypto.randomUUID(), text, language: 'en', durationSec: 5 },
  };
}

async function waitUntilIdle() {
  await phone.services.account.waitUntilIdle();
  await phone.services.transcriptions.waitUntilIdle();
}

async function recordMemo() {
  await phone.recordMemo(journalId);
  await waitUntilIdle();
}

async function advanceClock(durationMs) {
  phone.clock.advance(durationMs);
  await waitUntilIdle();
}

async function expectOneTranscribedEntry() {
  await waitUntil(async () => (await getEntry()).status === 'ready');
  await waitUntilIdle();
  expect(await phone.listEntries(journalId)).toMatchObject([
    { previewText: 'Spoken words', durationSec: 5 },
  ]);
  expect(phone.listLooseFiles()).toEqual([]);
}

/** Records a memo and resolves, mid-upload, to a function that delivers the reply. */
async function startUpload() {
  const { promise, resolve } = Promise.withResolvers();
  setReply(promise);
  await phone.recordMemo(journalId);
  await waitUntil(countUploads);
  setReply(createTranscriptReply('Spoken words'));
  return async () => {
    resolve(createTranscriptReply('Spoken words'));
    await waitUntilIdle();
  };
}

test('replaces the audio with its transcript', async () => {
  await recordMemo();
  await expectOneTranscribedEntry();
});

test('shows Transcribing during the upload', async () => {
  await startUpload();
  expect((await getEntry()).status).toBe('transcribing');
});

test.each([null, 'uk'])(
  'sends the spoken language %s as its hint',
  async spokenLanguage => {
    await phone.services.settings.update({ spokenLanguage });
    await recordMemo();
    expect(phone.api.listRequests(ROUTE)[0].body.get('language')).toBe(
      spokenLanguage,
    );
  },
);

test('keeps all of a 27,000-character transcript', async () => {
  const text = 'слово123 '.repeat(3000);
  setReply(createTranscriptReply(text));
  await recordMemo();
  const items = (await phone.listEntries(journalId)).reverse();
  const entries = await Promise.all(
    items.map(item => phone.services.entries.getEntry(item.id)),
  );
  expect(entries.map(entry => entry.body)).toEqual([
    text.slice(0, 19_998),
    text.slice(19_998),
  ]);
});

test('keeps text that was typed during the upload', async () => {
  const deliverReply = await startUpload();
  const { entries, drafts } = phone.services;
  const entry = await entries.getEntry((await getEntry()).id);
  const draft = drafts.openDraft({ entry });
  draft.setBody('Typed');
  await draft.close();
  await deliverReply();
  expect((await entries.getEntry(entry.id)).body).toBe('Typed\n\nSpoken words');
});

test('adds no second transcript to an entry that received one meanwhile', async () => {
  const deliverReply = await startUpload();
  const { id } = await getEntry();
  await phone.writeEntry(journalId, 'Spoken words', { id, durationSec: 5 });
  await deliverReply();
  await expectOneTranscribedEntry();
});

test('does not revive an entry that was deleted during the upload', async () => {
  const deliverReply = await startUpload();
  await phone.services.entries.deleteEntry((await getEntry()).id);
  await deliverReply();
  expect([await phone.listEntries(journalId), phone.listLooseFiles()]).toEqual([
    [],
    [],
  ]);
});

describe('after a kill', () => {
  test('during capture, transcribes what was captured', async () => {
    await phone.services.recording.start(journalId);
    phone.adapters.recorder.captureAudio(5000);
    await getEntry();
    await phone.launch();
    await expectOneTranscribedEntry();
  });

  test('during the upload, sends the memo again', async () => {
    await startUpload();
    await phone.launch();
    await expectOneTranscribedEntry();
  });

  test('between saving the text and deleting the audio, deletes it', async () => {
    const { files } = phone.adapters;
    const { remove } = files;
    const wasKilled = Promise.withResolvers();
    files.remove = path =>
      path.endsWith('.enc') ? wasKilled.resolve(phone.kill()) : remove(path);
    phone.recordMemo(journalId);
    await wasKilled.promise;
    files.remove = remove;
    await phone.launch();
    await expectOneTranscribedEntry();
    expect(countUploads()).toBe(1);
  });
});

describe('without a connection', () => {
  test('uploads when the network returns', async () => {
    phone.adapters.network.setOnline(false);
    await recordMemo();
    expect((await getEntry()).status).toBe('pending_upload');
    phone.adapters.network.setOnline(true);
    await expectOneTranscribedEntry();
  });

  test('transcribes after the server was down for two days', async () => {
    phone.api.isReachable = false;
    await recordMemo();
    for (let hour = 0; hour < 48; hour++) {
      await advanceClock(HOUR_MS);
    }
    phone.api.isReachable = true;
    await advanceClock(HOUR_MS);
    await expectOneTranscribedEntry();
  });

  test("uses no retries on a proxy's 502 page", async () => {
    setReply({ status: 502, data: '<html>Bad Gateway</html>' });
    await recordMemo();
    while (countUploads() < 6) {
      await advanceClock(HOUR_MS);
    }
    expect((await getEntry()).status).toBe('pending_upload');
  });
});

describe('when the engine keeps failing', () => {
  beforeEach(async () => {
    setReply(createErrorReply(503, 'engine_unavailable'));
    await recordMemo();
    for (let day = 0; day < 5; day++) {
      await advanceClock(24 * HOUR_MS);
    }
  });

  test('fails after three automatic retries', async () => {
    expect([countUploads(), (await getEntry()).status]).toEqual([4, 'failed']);
  });

  test('transcribes on a manual retry days later', async () => {
    setReply(createTranscriptReply('Spoken words'));
    await phone.services.transcriptions.retry((await getEntry()).id);
    await expectOneTranscribedEntry();
  });
});

test('reports a server that has no speech engine', async () => {
  setReply(
    createErrorReply(503, 'engine_unavailable', { reason: 'not_configured' }),
  );
  await recordMemo();
  expect((await getEntry()).memo.errorCode).toBe('engine_not_configured');
});

describe('a recording without speech', () => {
  beforeEach(async () => {
    setReply(createErrorReply(422, 'no_speech'));
    await recordMemo();
  });

  test('fails at once and keeps its audio for 24 hours', async () => {
    const expiresAt = phone.clock.now() + 24 * HOUR_MS;
    await advanceClock(24 * HOUR_MS - 1);
    expect(await getEntry()).toMatchObject({
      status: 'failed',
      memo: { hasAudio: true, expiresAt },
    });
  });

  test('loses its audio after 24 hours', async () => {
    await advanceClock(24 * HOUR_MS);
    expect(phone.listLooseFiles()).toEqual([]);
  });
});

describe.each(['quota_exceeded', 'recording_too_long'])(
  'a memo refused with %s',
  errorCode => {
    beforeEach(async () => {
      phone.api.usage.transcriptions = 3;
      setReply(createErrorReply(402, errorCode, { limit: 3, used: 3 }));
      await recordMemo();
      setReply(createTranscriptReply('Spoken words'));
    });

    test('stays a playable voice memo', async () => {
      await advanceClock(HOUR_MS);
      expect((await getEntry()).memo).toMatchObject({
        isBlocked: true,
        hasAudio: true,
        errorCode,
      });
    });

    test('is sent again when the plan changes', async () => {
      phone.api.plan = 'comfort';
      await phone.services.account.refresh();
      await expectOneTranscribedEntry();
    });

    test('is sent again at the daily reset only if the quota refused it', async () => {
      phone.api.usage.transcriptions = 0;
      await advanceClock(12 * HOUR_MS);
      expect(countUploads()).toBe(errorCode === 'quota_exceeded' ? 2 : 1);
    });
  },
);
