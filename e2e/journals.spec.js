const { expect, test } = require('./fixtures');

const BLUE_RGB = 'rgb(30, 127, 240)';

test('shows a first journal in its color with 0 entries', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tapButton('Sign in');
  await expect(phone.getText('Create your first journal.')).toBeVisible();

  await phone.tapButton('New journal');
  await phone.page.getByRole('textbox', { name: 'Journal name' }).fill('Work');
  await phone.page.getByRole('radio', { name: 'Red', exact: true }).click();
  await phone.page.getByRole('radio', { name: 'Blue', exact: true }).click();
  await phone.tapButton('Save');

  const tile = phone.getButton(/^Work/);
  await expect(tile).toContainText('0 entries');
  await expect(tile.locator('div:has(> div > svg)').first()).toHaveCSS(
    'background-color',
    BLUE_RGB,
  );
});

test('opens the Paywall for a second journal on Free', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signIn();
  await phone.createJournal({ name: 'Work' });
  await expect(phone.getButton(/^Work/)).toBeVisible();

  await phone.tapButton(/^New journal/);

  await expect(phone.getButton(/^Restore/)).toBeVisible();
});
