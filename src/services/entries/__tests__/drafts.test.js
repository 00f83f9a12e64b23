import { createSignedInPhone } from '../../../../dev/testing/phone';
import { waitUntil } from '../../../../dev/testing/waitUntil';

let phone, journalId;

beforeEach(async () => {
  phone = await createSignedInPhone();
  journalId = (await phone.createJournal()).id;
});

const openNewDraft = () => phone.services.drafts.openDraft({ journalId });

async function openSavedDraft(body) {
  const record = await phone.writeEntry(journalId, body);
  const entry = await phone.services.entries.getEntry(record.id);
  const draft = phone.services.drafts.openDraft({ entry });
  const writeElsewhere = text =>
    phone.writeEntry(journalId, text, { id: record.id });
  return { id: record.id, draft, writeElsewhere };
}

async function listBodies() {
  const items = await phone.listEntries(journalId);
  const entries = await Promise.all(
    items.map(item => phone.services.entries.getEntry(item.id)),
  );
  return entries.map(entry => entry.body);
}

const waitUntilSaved = draft =>
  waitUntil(() => draft.store.getState().saveState === 'saved');

test('saves after a pause in typing', async () => {
  const draft = openNewDraft();
  draft.setBody('Hello');
  phone.clock.advance(600);
  await waitUntilSaved(draft);
  expect(await listBodies()).toEqual(['Hello']);
});

test('saves during typing that never pauses', async () => {
  const draft = openNewDraft();
  for (let length = 1; length <= 10; length++) {
    draft.setBody('x'.repeat(length));
    phone.clock.advance(300);
  }
  await waitUntilSaved(draft);
  expect(await listBodies()).toEqual(['x'.repeat(10)]);
});

test('saves when the app leaves the foreground', async () => {
  const draft = openNewDraft();
  draft.setBody('Hello');
  phone.adapters.appState.setState('inactive');
  await waitUntilSaved(draft);
  expect(await listBodies()).toEqual(['Hello']);
});

test('creates no entry from blank text', async () => {
  const draft = openNewDraft();
  draft.setBody(' \n');
  await draft.close();
  expect(await listBodies()).toEqual([]);
});

test('deletes a text entry that is closed empty', async () => {
  const { draft } = await openSavedDraft('Text');
  draft.setBody('');
  await draft.close();
  expect(await listBodies()).toEqual([]);
});

test('continues pasted text past 20,000 characters in a following entry', async () => {
  const text = 'word '.repeat(5000);
  const draft = openNewDraft();
  draft.setBody(text);
  await draft.close();
  expect(await listBodies()).toEqual([
    text.slice(20_000),
    text.slice(0, 20_000),
  ]);
});

test('retries a failed save after the screen has closed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const draft = openNewDraft();
  await phone.services.database.query('PRAGMA query_only = ON');
  draft.setBody('Hello');
  await draft.close();
  expect(draft.store.getState().saveState).toBe('failed');
  await phone.services.database.query('PRAGMA query_only = OFF');
  phone.clock.advance(5000);
  await waitUntilSaved(draft);
  expect(await listBodies()).toEqual(['Hello']);
});

test('writes nothing when new text arrives in an unedited draft', async () => {
  const { id, draft, writeElsewhere } = await openSavedDraft('Old');
  await writeElsewhere('New');
  await draft.close();
  const { database, recordStore } = phone.services;
  expect(await recordStore.getRecord(database, id)).toMatchObject({
    body: 'New',
    version: 2,
  });
});

test('shows new text that arrives in an unedited draft', async () => {
  const { draft, writeElsewhere } = await openSavedDraft('Old');
  await writeElsewhere('New');
  await draft.flush();
  expect(draft.store.getState().body).toBe('New');
});

test('merges a transcript that arrives during typing', async () => {
  const { draft, writeElsewhere } = await openSavedDraft('Note');
  draft.setBody('Note, longer');
  await writeElsewhere('Note\n\nTranscript');
  await draft.close();
  expect(await listBodies()).toEqual(['Note, longer\n\nTranscript']);
});

describe('while the input has focus', () => {
  let draft, writeElsewhere;

  beforeEach(async () => {
    ({ draft, writeElsewhere } = await openSavedDraft('My not'));
    draft.setFocused(true);
    await writeElsewhere('My not\n\nTranscript');
    await draft.flush();
  });

  test('keeps a transcript through keystrokes made over the old text', async () => {
    draft.setBody('My note');
    await draft.flush();
    draft.setBody('My notes');
    await draft.close();
    expect(await listBodies()).toEqual(['My notes\n\nTranscript']);
  });

  test('shows the transcript once focus leaves', async () => {
    expect(draft.store.getState().body).toBe('My not');
    await draft.setFocused(false);
    expect(draft.store.getState().body).toBe('My not\n\nTranscript');
  });
});

test('keeps a full-length transcript when a key is pressed during the merging save', async () => {
  const transcript = 'word '.repeat(4000);
  const { draft, writeElsewhere } = await openSavedDraft('');
  draft.setBody('Not');
  await writeElsewhere(transcript);
  const unsubscribe = phone.services.database.subscribe(() =>
    draft.setBody('Note'),
  );
  await draft.flush();
  unsubscribe();
  await draft.close();
  expect(await listBodies()).toEqual([transcript, 'Note']);
});

test('keeps an edit that arrives during typing as a conflict copy', async () => {
  const { draft, writeElsewhere } = await openSavedDraft('Old');
  draft.setBody('Mine');
  await writeElsewhere('Theirs');
  await draft.close();
  expect((await listBodies()).sort()).toEqual(['Mine', 'Theirs']);
});

test('keeps typing in an entry whose journal was deleted meanwhile', async () => {
  const { draft } = await openSavedDraft('Old');
  draft.setBody('Mine');
  await phone.services.journals.deleteJournal(journalId);
  await draft.close();
  expect(await phone.services.journals.listJournals()).toMatchObject([
    { id: journalId, entryCount: 1 },
  ]);
});

test('does not revive an entry whose draft was discarded', async () => {
  const { id, draft } = await openSavedDraft('Old');
  draft.setBody('Mine');
  await draft.discard();
  await phone.services.entries.deleteEntry(id);
  await draft.close();
  expect(await listBodies()).toEqual([]);
});
