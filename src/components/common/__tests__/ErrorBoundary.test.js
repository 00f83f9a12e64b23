import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';

test('returns to Journals after a screen fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp({
    prepare: (_services, phone) => phone.createJournal(),
  });
  await pressButton(/^Personal, /);
  jest.spyOn(services.drafts, 'openDraft').mockImplementation(() => {
    throw new Error('openDraft failed');
  });
  await pressButton('Type');
  await screen.findByText('Something went wrong');

  await pressButton('Try again');

  expect(await screen.findByText('What’s on your mind?')).toBeOnTheScreen();
});
