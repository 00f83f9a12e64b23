import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from '../dev/testing/waitUntil';
import { startTestServer } from './support/testServer';

const messages = [];
let smtpServer, server, phone, emailApi, address;

beforeAll(async () => {
  smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, finishMessage) {
      const [{ address: recipient }] = envelope.rcptTo;
      messages.push({ recipient, source: await text(stream) });
      finishMessage();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
      MAIL_FROM: 'Hushleaf <notices@example.org>',
    },
  });
});

afterAll(async () => {
  await server.stop();
  await new Promise(resolve => smtpServer.close(resolve));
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
  const { source } = listMessages()[0];
  const [code] = source.slice(source.indexOf('\r\n\r\n')).match(/\b\d{6}\b/);
  return emailApi.confirmCode(code);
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
