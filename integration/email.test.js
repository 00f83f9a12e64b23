import { findMailedCode, startMailServer } from '../dev/testing/mailServer';
import { waitUntil } from '../dev/testing/waitUntil';
import { startTestServer } from './support/testServer';

const messages = [];
let mailServer, server, phone, emailApi, address;

beforeAll(async () => {
  mailServer = await startMailServer(message => messages.push(message));
  server = await startTestServer({ environment: mailServer.environment });
});

afterAll(async () => {
  await server.stop();
  await mailServer.stop();
});

beforeEach(async () => {
  phone = await server.createPhone();
  emailApi = phone.services.api.email;
  address = `${crypto.randomUUID()}@example.org`;
});

const listMessages = () =>
  messages.filter(message => message.recipient === address);

async function confirmAddress() {
  await emailApi.requestCode({ address, language: 'en' });
  return emailApi.confirmCode(findMailedCode(listMessages()[0].source));
}

test('confirms an address with the mailed code', async () => {
  expect(await confirmAddress()).toEqual({
    isAvailable: true,
    address,
    pendingAddress: null,
  });
});

test('names the reason for a refused code', async () => {
  await emailApi.requestCode({ address, language: 'en' });

  await expect(emailApi.confirmCode('1')).rejects.toMatchObject({
    details: { reason: 'code_incorrect' },
  });
});

test('removes the address', async () => {
  await confirmAddress();

  await emailApi.deleteEmail();

  expect(await emailApi.getEmail()).toMatchObject({ address: null });
});

test('mails a notice when the account is deleted', async () => {
  await confirmAddress();

  await phone.services.session.deleteAccount();

  const notice = await waitUntil(() => listMessages()[1]);
  expect(notice.source).toMatch(/deleted/);
});
