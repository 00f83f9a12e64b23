const { expect, test } = require('./fixtures');
const { openSettings, tapRadio } = require('./support/settings');

async function downgradeToFree(phone) {
  await phone.tapButton('Change');
  await tapRadio(phone, 'Free');
  await phone.tapButton('Switch to Free');
  await phone.tapButton('Switch plan');
  await expect(phone.getText('You’re now on Free.')).toBeVisible();
}

test('buying a plan lifts the journal limit', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn();
  await phone.createJournal();
  await expect(phone.getButton(/^Work, /)).toBeVisible();
  await phone.tapButton(/^New journal/);
  await expect(phone.getText('Free includes one journal.')).toBeVisible();

  await phone.tapButton('Get Pro');

  await expect(phone.getText('You’re now on Pro.')).toBeVisible();
  await phone.tapButton(/^New journal/);
  await expect(phone.getButton('Save')).toBeVisible();
});

test('a downgrade deletes nothing', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSettings(phone, { plan: 'pro' });
  await phone.createJournal({ name: 'Work' });
  const journal = await phone.createJournal({ name: 'Travel' });
  await phone.controls.writeEntries(journal.id, [
    { body: 'Night train to Vienna', createdAt: '2027-01-05T09:00Z' },
  ]);

  await downgradeToFree(phone);

  await phone.tapButton('Back');
  await phone.tapButton(/^Travel/);
  await expect(phone.getText('Night train to Vienna')).toBeVisible();
  await expect(phone.getText(/read-only/i).first()).toBeVisible();
});

test('Restore returns to the plan that was bought', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSettings(phone, { plan: 'comfort' });
  await downgradeToFree(phone);
  await phone.tapButton('Upgrade');

  await phone.tapButton('Restore');

  await expect(phone.getText('Comfort is restored.')).toBeVisible();
  await expect(phone.getText('0 of 20')).toBeVisible();
});
