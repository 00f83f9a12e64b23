import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../../dev/api.fake';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';

const ADDRESS = 'writer@example.org';

const createReply = fields => ({
  data: { isAvailable: true, address: null, pendingAddress: null, ...fields },
});

async function openEmail(fields) {
  const { phone } = await renderApp({
    prepare(services, { api }) {
      api.setHandler('GET /account/email', () => createReply(fields));
      api.setHandler('PUT /account/email', ({ body }) =>
        createReply({ ...fields, pendingAddress: body.address }),
      );
      api.setHandler('POST /account/email/confirm', () =>
        createReply({ address: ADDRESS }),
      );
      api.setHandler('DELETE /account/email', () => ({ status: 204 }));
    },
  });
  await pressButton('Settings');
  await pressButton(/^Security notices/);
  return phone.api;
}

async function submitAddress(address) {
  await userEvent.paste(await screen.findByLabelText('Email address'), address);
  await pressButton('Send code');
}

async function submitCode(code) {
  await userEvent.paste(await screen.findByLabelText('Code'), code);
  await pressButton('Confirm');
}

test('is hidden when the server sends no mail', async () => {
  const { phone } = await renderApp();

  await pressButton('Settings');

  await waitFor(() =>
    expect(phone.api.listRequests('GET /account/email')).toHaveLength(1),
  );
  expect(screen.queryByText('Security notices')).toBeNull();
});

test('requests a code for the trimmed address in the app’s language', async () => {
  const api = await openEmail();

  await submitAddress(` ${ADDRESS} `);

  await screen.findByText('Check your inbox');
  expect(api.listRequests('PUT /account/email')[0].body).toEqual({
    address: ADDRESS,
    language: 'en',
  });
});

test('refuses an invalid address without a request', async () => {
  const api = await openEmail();

  await submitAddress('writer@');

  expect(await screen.findByText(/^Enter an address like/)).toBeOnTheScreen();
  expect(api.listRequests('PUT /account/email')).toEqual([]);
});

test.each([
  [createErrorReply(429, 'rate_limited'), /^Too many codes/],
  [
    createErrorReply(503, 'service_unavailable', { reason: 'mail_failed' }),
    /^The email couldn’t be sent/,
  ],
])('keeps the address after a refusal (%#)', async (reply, expectedText) => {
  const api = await openEmail();
  api.setHandler('PUT /account/email', () => reply);

  await submitAddress(ADDRESS);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(ADDRESS)).toBeOnTheScreen();
});

test('confirms a pending address with a code pasted with spaces', async () => {
  const api = await openEmail({ pendingAddress: ADDRESS });

  await submitCode(' 042 917 ');

  await screen.findByText('Notices go to this address');
  expect(api.listRequests('POST /account/email/confirm')[0].body).toEqual({
    code: '042917',
  });
});

test.each([
  ['code_incorrect', /^That code isn’t right/],
  ['code_expired', /^That code no longer works/],
])('explains %s', async (reason, expectedText) => {
  const api = await openEmail({ pendingAddress: ADDRESS });
  api.setHandler('POST /account/email/confirm', () =>
    createErrorReply(422, 'invalid_request', { reason }),
  );

  await submitCode('000000');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('sends a new code to the same address', async () => {
  const api = await openEmail({ pendingAddress: ADDRESS });

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way');
  expect(api.listRequests('PUT /account/email')[0].body.address).toBe(ADDRESS);
});

test('keeps the confirmed address when a change is cancelled', async () => {
  await openEmail({ address: ADDRESS });
  await pressButton('Change address');

  await pressButton('Cancel');

  expect(await screen.findByText(ADDRESS)).toBeOnTheScreen();
});

test('removes the address after confirmation', async () => {
  const api = await openEmail({ address: ADDRESS });
  await pressButton('Remove address');

  await pressButton('Remove');

  await screen.findByRole('button', { name: 'Send code' });
  expect(api.listRequests('DELETE /account/email')).toHaveLength(1);
});
