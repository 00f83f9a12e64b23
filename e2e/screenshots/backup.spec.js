const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('../../dev/stack/paths');
const { removeKeys } = require('../support/backup');
const { writePdfImages } = require('../support/pdf');
const {
  LANGUAGE_VARIANTS,
  VARIANTS,
  createVariantCapturer,
} = require('../support/screenshots');

const captureInVariants = createVariantCapturer('backup');
const ALL_VARIANTS = { ...VARIANTS, ...LANGUAGE_VARIANTS };
const FIXTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/services');
const DAY_ONE_PATH = `${FIXTURE_DIRECTORY}/dayOne/__tests__/fixtures/Journal.json`;
const BACKUP_PATH = `${FIXTURE_DIRECTORY}/backup/__tests__/fixtures/version1.hushleaf`;
const BACKUP_CODE = 'H7K2M-Q9X4T-0B1VD-W8RZC-N5FGY-3JPA6';

const tapRow = (phone, title) => phone.tapButton(new RegExp(`^${title}`));

const pickFile = ({ phone, t }, file) =>
  phone.pickFile(phone.getButton(t('transfer:chooseFile')), file);

async function submitCode({ phone, t }, code) {
  await phone.page.getByLabel(t('backup:code.label')).fill(code);
  await phone.tapButton(t('backup:restore.verify'));
}

async function openSettings({ phone, t }) {
  await phone.signIn();
  const journalIds = await phone.controls.writeSampleData();
  await phone.tapButton(t('settings:title'));
  return journalIds;
}

captureInVariants('export', ALL_VARIANTS, async context => {
  const { phone, capture, t } = context;
  await openSettings(context);
  await phone.getText(t('transfer:export.title')).scrollIntoViewIfNeeded();
  await capture('settings', t('transfer:section'));
  await tapRow(phone, t('transfer:export.title'));
  await capture('json', t('transfer:export.warningTitle'));
  await phone.tapButton(t('transfer:export.confirm'));
  await phone.saveSharedFile();
  await capture('json-done', t('transfer:export.doneTitle'));
  await phone.tapButton(t('common:done'));

  await tapRow(phone, t('pdf:action'));
  await capture('pdf', t('pdf:range.year'));
  await phone.page.route('**/preview/pdf', () => {});
  await phone.tapButton(t('pdf:action'));
  await capture(
    'pdf-progress',
    t('transfer:progress.percent', { percent: 80 }),
  );
  await phone.tapButton(t('common:cancel'));
  await phone.page
    .getByLabel(t('pdf:range.endDate'), { exact: true })
    .fill('2020-01-01');
  await capture('pdf-empty', t('transfer:errors.nothing_to_export'));
  await phone.setPlan('free');
  await capture('pdf-pro-required', t('pdf:proRequired.title'));
});

captureInVariants('backup', ALL_VARIANTS, async context => {
  const { phone, capture, t } = context;
  await openSettings(context);
  await tapRow(phone, t('backup:title'));
  await capture('backup', t('backup:code.newHint'));
  await phone.page
    .getByRole('switch', { name: t('backup:code.confirm') })
    .click();
  await phone.tapButton(t('backup:create'));
  await phone.saveSharedFile();
  await capture('backup-done', t('backup:doneTitle'));
  await phone.tapButton(t('common:done'));
  await tapRow(phone, t('backup:title'));
  await capture('backup-again', t('backup:code.sameHint'));
  await phone.tapButton(t('common:back'));

  await phone.setPlan('comfort');
  await tapRow(phone, t('backup:restore.action'));
  await capture('restore', t('backup:restore.subtitle'));
  await pickFile(context, DAY_ONE_PATH);
  await capture('restore-foreign', t('transfer:errors.backup_foreign'));
  await pickFile(context, BACKUP_PATH);
  await submitCode(context, BACKUP_CODE.replace('H', 'J'));
  await capture('restore-wrong-code', t('transfer:errors.recovery_code_wrong'));
  await submitCode(context, BACKUP_CODE);
  await capture('restore-review', t('backup:restore.verified'));
  await phone.tapButton(t('backup:restore.confirm'));
  await capture('restore-done', t('transfer:readOnly'));
});

captureInVariants('import', ALL_VARIANTS, async context => {
  const { phone, capture, t } = context;
  await phone.signIn();
  await phone.tapButton(t('settings:title'));
  await tapRow(phone, t('backup:title'));
  await capture('no-journals', t('transfer:noJournals.title'));
  await phone.tapButton(t('common:back'));
  await tapRow(phone, t('transfer:import.action'));
  await capture('import', t('transfer:import.subtitle'));
  await pickFile(context, BACKUP_PATH);
  await capture('import-error', t('transfer:errors.import_is_backup'));
  await pickFile(context, DAY_ONE_PATH);
  await capture('import-review', t('transfer:import.newJournal'));
  await phone.tapButton(t('transfer:import.confirm'));
  await capture('import-done', t('transfer:import.doneMessage'));
  await phone.tapButton(t('common:done'));
  await phone.tapButton(t('settings:title'));
  await tapRow(phone, t('transfer:import.action'));
  await pickFile(context, DAY_ONE_PATH);
  await capture('import-nothing-new', t('transfer:nothingNew'));
});

captureInVariants('key missing', VARIANTS, async context => {
  const { phone, capture, t } = context;
  await phone.signIn();
  await phone.createJournal();
  await removeKeys(phone);
  await phone.tapButton(t('backup:restore.action'));
  await pickFile(context, BACKUP_PATH);
  await submitCode(context, BACKUP_CODE);
  await phone.tapButton(t('backup:restore.confirm'));
  await capture('key-missing-confirmation', t('backup:restore.erase.title'));
  await phone.tapButton(t('backup:restore.erase.confirm'));
  await capture('key-missing-done', t('backup:restore.signInNext'));
});

captureInVariants(
  'book',
  { en: {}, ...LANGUAGE_VARIANTS },
  async ({ phone, t }) => {
    await phone.signIn();
    const { Personal: journalId } = await phone.controls.writeSampleData();
    const body = 'วันนี้อากาศดี 今天很好 Ґанок 👩‍👩‍👧 <b>&';
    await phone.controls.writeEntries(journalId, [{ body }]);
    await phone.page.evaluate(async id => {
      const { entries, summarizer } = window.preview.services;
      const { items } = await entries.listEntries({ journalId: id });
      for (const { localDate } of items.slice(2, 4)) {
        const period = {
          level: 'daily',
          startDate: localDate,
          endDate: localDate,
        };
        await summarizer.generateSummary({
          journalId: id,
          period,
          sourceType: 'entries',
        });
      }
    }, journalId);
    await phone.tapButton(t('settings:title'));
    await tapRow(phone, t('pdf:action'));
    await phone.getText(t('pdf:includeSummaries')).waitFor();
    await phone.tapButton(t('pdf:action'));
    const file = await phone.saveSharedFile();
    const { language } = await phone.services.settings.store.getState();
    const directory = path.join(ROOT_DIRECTORY, 'screenshots/backup/book');
    fs.mkdirSync(directory, { recursive: true });
    writePdfImages(file.path, path.join(directory, language));
  },
);
