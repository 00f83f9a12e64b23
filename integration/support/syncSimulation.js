import * as fc from 'fast-check';
import {
  createSyncPhone,
  failConnection,
  linkPhones,
  syncPhones,
} from './syncPhones';

const PHONE_COUNT = 3;
const UPLOAD = 'POST /sync/blobs';
const DOWNLOAD = 'GET /sync/blobs';
const HOUR_MS = 3600_000;

const splitWords = body => body.split(' ').filter(Boolean);

const selectItem = (items, choice) => items[choice % items.length];

/** Ids are random, so choices go by content, which a seed reproduces. */
const selectEntry = async (phone, choice) =>
  selectItem(
    (await phone.listRecords('entry')).sort((x, y) =>
      x.body.localeCompare(y.body),
    ),
    choice,
  );

const selectJournal = async (phone, choice) =>
  selectItem(
    (await phone.listRecords('journal')).sort((x, y) =>
      x.name.localeCompare(y.name),
    ),
    choice,
  );

/**
 * Each text is made of unique words. `keptWords` holds those that no phone has
 * replaced or deleted while showing them: the words that must not disappear.
 */
function createTextModel() {
  const keptWords = new Set();
  let wordCount = 0;
  return {
    keptWords,
    createName: () => `journal${++wordCount}`,
    createWord() {
      const word = `(${++wordCount})`;
      keptWords.add(word);
      return word;
    },
    releaseWords: body =>
      splitWords(body).forEach(word => keptWords.delete(word)),
  };
}

const withEntry = change => async step => {
  const entry = await selectEntry(step.phone, step.choice);
  return entry && change({ ...step, entry });
};

const withJournal = change => async step => {
  const journal = await selectJournal(step.phone, step.otherChoice);
  return journal && change({ ...step, journal });
};

const replaceText = withEntry(({ phone, model, entry }) => {
  model.releaseWords(entry.body);
  return phone.editEntry(entry.id, model.createWord());
});

/** Name: [weight, action]. A fault waits for the phone's next such request. */
const ACTIONS = {
  replaceText: [8, replaceText],
  appendText: [
    4,
    withEntry(({ phone, model, entry }) =>
      phone.editEntry(entry.id, `${entry.body} ${model.createWord()}`),
    ),
  ],
  createEntry: [
    4,
    withJournal(({ phone, model, journal }) =>
      phone.writeEntry(journal.id, model.createWord()),
    ),
  ],
  moveEntry: [
    3,
    withEntry(
      withJournal(({ phone, entry, journal }) =>
        phone.services.entries.moveEntry(entry.id, journal.id),
      ),
    ),
  ],
  deleteEntry: [
    3,
    withEntry(({ phone, model, entry }) => {
      model.releaseWords(entry.body);
      return phone.services.entries.deleteEntry(entry.id);
    }),
  ],
  createJournal: [
    2,
    ({ phone, model }) => phone.createJournal(model.createName()),
  ],
  renameJournal: [
    1,
    withJournal(({ phone, model, journal }) =>
      phone.services.journals.updateJournal(journal.id, {
        ...journal,
        name: model.createName(),
      }),
    ),
  ],
  deleteJournal: [
    1,
    withJournal(async ({ phone, model, journal }) => {
      // Offline, so that nothing arrives between the reading and the deleting.
      await phone.goOffline();
      (await phone.listRecords('entry'))
        .filter(entry => entry.journalId === journal.id)
        .forEach(entry => model.releaseWords(entry.body));
      await phone.services.journals.deleteJournal(journal.id);
    }),
  ],
  sync: [6, ({ phone }) => phone.sync()],
  goOffline: [4, ({ phone }) => phone.goOffline()],
  restart: [2, ({ phone }) => phone.launch()],
  skewClock: [
    2,
    ({ phone, choice }) =>
      phone.clock.setTime(phone.clock.now() + (choice - 24) * HOUR_MS),
  ],
  loseReply: [
    3,
    ({ phone, choice }) =>
      phone.interceptOnce(choice % 3 ? UPLOAD : DOWNLOAD, ({ send }) =>
        send().then(failConnection),
      ),
  ],
  delayUpload: [
    1,
    ({ phone, delayedUploads }) =>
      phone.interceptOnce(UPLOAD, ({ send }) => {
        delayedUploads.push(send);
        failConnection();
      }),
  ],
  deliverDelayedUpload: [
    2,
    ({ delayedUploads }) => Promise.allSettled([delayedUploads.shift()?.()]),
  ],
  editDuringUpload: [
    2,
    step =>
      step.phone.interceptOnce(UPLOAD, async ({ send }) => {
        await replaceText({ ...step, phone: step.otherPhone });
        if (step.otherPhone !== step.phone) {
          // Not awaited: that phone may be inside an upload that waits for this one.
          step.otherPhone.sync();
        }
        return send();
      }),
  ],
  deleteServerCopy: [
    1,
    async ({ phone }) => {
      await phone.sync();
      await phone.sync();
      await phone.services.sync.deleteServerCopy();
      await phone.services.sync.setEnabled(true);
    },
  ],
};

export const stepsArbitrary = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    phoneIndex: fc.nat(PHONE_COUNT - 1),
    choice: fc.nat(48),
    otherChoice: fc.nat(48),
  }),
  { minLength: 20, maxLength: 60, size: 'max' },
);

async function createPhones(server, model) {
  const first = await createSyncPhone(server, { plan: 'pro' });
  for (const name of [model.createName(), model.createName()]) {
    const journal = await first.createJournal(name);
    await first.writeEntry(journal.id, model.createWord());
  }
  const phones = [first];
  while (phones.length < PHONE_COUNT) {
    phones.push(await createSyncPhone(server));
    await linkPhones(first, phones.at(-1));
  }
  return phones;
}

/** One phone's sync can start another's, so each gets as many turns as there are phones. */
async function waitUntilIdle(phones) {
  for (let turn = 0; turn < PHONE_COUNT; turn++) {
    await Promise.all(phones.map(phone => phone.services.sync.waitUntilIdle()));
  }
}

/** Runs `steps` on three new linked phones, then lets them sync without faults. */
export async function simulate(server, steps) {
  const model = createTextModel();
  const phones = await createPhones(server, model);
  const delayedUploads = [];
  for (const step of steps) {
    const [, runAction] = ACTIONS[step.action];
    const phone = phones[step.phoneIndex];
    const otherPhone = selectItem(phones, step.otherChoice);
    await runAction({ ...step, phone, otherPhone, model, delayedUploads });
    await waitUntilIdle(phones);
  }
  for (const phone of phones) {
    phone.traffic.interceptor = null;
  }
  await syncPhones(phones);
  return { phones, keptWords: [...model.keptWords] };
}

/** The words that the user can reach from the Journals screen. */
export async function listVisibleWords(phone) {
  const journalIds = (await phone.listRecords('journal')).map(({ id }) => id);
  return (await phone.listRecords('entry'))
    .filter(entry => journalIds.includes(entry.journalId))
    .flatMap(entry => splitWords(entry.body));
}
