import { createSignedInPhone } from '../../../../dev/testing/phone';
import { formatReason } from '../limitText';

test.each([
  ['en', 'free', 'journalLimit', 'Free includes one journal.'],
  ['en', 'free', 'transcriptionQuota', 'Free includes 3 transcriptions a day.'],
  [
    'en',
    'free',
    'recordingLength',
    'Free transcribes recordings of up to 2\u00a0min.',
  ],
  ['en', 'pro', 'summaryQuota', 'Pro includes 20 summaries a day.'],
  ['en', 'comfort', 'sync', 'Sync between iPhones comes with Pro.'],
  ['en', 'comfort', 'pdfExport', 'PDF export comes with Pro.'],
  ['en', 'comfort', undefined, 'You’re on Comfort.'],
  ['en', 'pro', 'journalLimit', 'You’re on Pro.'],
  ['en', 'pro', 'sync', 'You’re on Pro.'],
  ['ru', 'comfort', 'journalLimit', 'В Comfort входят 3 дневника.'],
  ['ru', 'comfort', 'summaryQuota', 'В Comfort входит 5 сводок в день.'],
])(
  'explains in %s, on %s, reason=%s',
  async (language, plan, reason, expected) => {
    const { account, i18n } = (await createSignedInPhone({ plan })).services;
    const t = i18n.getFixedT(language, 'paywall');

    expect(formatReason(t, account.store.getState().account, reason)).toBe(
      expected,
    );
  },
);
