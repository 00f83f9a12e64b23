const { once } = require('node:events');
const { text } = require('node:stream/consumers');
const { SMTPServer } = require('smtp-server');

/**
 * An SMTP server on loopback that passes each `{recipient, source}` to
 * `onMessage`. `environment` makes the app's server send to it.
 */
async function startMailServer(onMessage) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, finishMessage) {
      const [{ address: recipient }] = envelope.rcptTo;
      await onMessage({ recipient, source: await text(stream) });
      finishMessage();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
      MAIL_FROM: 'Hushleaf <notices@example.org>',
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

/** The six-digit code in the body of a message. */
const findMailedCode = source =>
  source.slice(source.indexOf('\r\n\r\n')).match(/\b\d{6}\b/)[0];

module.exports = { findMailedCode, startMailServer };
