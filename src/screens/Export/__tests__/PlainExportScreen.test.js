import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { getSharedFile } from '../../../../dev/testing/transfer';

async function openPlainExport(prepare) {
  const app = await renderApp({ plan: 'free', prepare });
  await pressButton('Settings');
  await pressButton('Export as JSON');
  return app;
}

test('warns that the file is not encrypted, then shares it', async () => {
  const { phone } = await openPlainExport((_services, owner) =>
    owner.createJournal(),
  );
  await screen.findByText('This file is not encrypted');

  await pressButton('Export without encryption');

  await screen.findByText('Journals exported');
  expect(getSharedFile(phone).mimeType).toBe('application/zip');
});

test('has nothing to offer without a journal', async () => {
  await openPlainExport();
  expect(await screen.findByText('No journals yet')).toBeOnTheScreen();
});
