const { expect, test } = require('./fixtures');

async function openShell(context, query) {
  const page = await context.newPage();
  await page.goto(`${process.env.E2E_PREVIEW_URL}/?${query}`);
  return { page, screen: page.frameLocator('iframe') };
}

test('writes sample journals from the panel', async ({ context }) => {
  const { page, screen } = await openShell(context, 'language=en');
  await screen.getByRole('button', { name: 'Sign in' }).click();
  await expect(screen.getByText('Create your first journal.')).toBeVisible();

  await page.getByRole('button', { name: 'Add sample data' }).click();

  await expect(screen.getByRole('button', { name: /^Dreams/ })).toContainText(
    '4 entries',
  );
});

test('runs two phones with separate storage in one browser', async ({
  context,
}) => {
  const first = await openShell(context, 'phone=a&language=en');
  await first.screen.getByRole('button', { name: 'Sign in' }).click();
  await expect(
    first.screen.getByText('Create your first journal.'),
  ).toBeVisible();

  const second = await openShell(context, 'phone=b&language=en');
  await second.screen.getByRole('button', { name: 'Sign in' }).click();
  await expect(
    second.screen.getByText('Create your first journal.'),
  ).toBeVisible();

  const [firstAccountId, secondAccountId] = await Promise.all(
    [first, second].map(({ page }) =>
      page.evaluate(() => window.frames[0].preview.getAccountId()),
    ),
  );
  expect(secondAccountId).not.toBe(firstAccountId);
});
