const { expect, test } = require('./fixtures');
const { openNewJournal, recordSpeech } = require('./support/journal');

test('offers a printed PDF as a download', async ({ openPhone }) => {
  const phone = await openPhone();
  const path = await phone.services.pdf.createFile({
    html: '<p>Text</p>',
    pageWidth: 595,
    pageHeight: 842,
    pageMargin: 40,
  });

  const [file] = await Promise.all([
    phone.saveSharedFile(),
    phone.services.shareSheet.shareFile({ path, mimeType: 'application/pdf' }),
  ]);

  expect(file.bytes.subarray(0, 5).toString()).toBe('%PDF-');
});

test('copies a picked file into the temporary directory', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const chooser = phone.page.waitForEvent('filechooser');
  const picked = phone.services.filePicker.pickFile();

  await (
    await chooser
  ).setFiles({
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Text'),
  });

  const { path, name } = await picked;
  expect(name).toBe('notes.txt');
  expect(await phone.services.files.getSize(path)).toBe(4);
});

test('reads a range that spans appended chunks', async ({ openPhone }) => {
  const { files } = (await openPhone()).services;
  await files.writeBytes('/data/file', Uint8Array.of(0, 1, 2));
  await files.appendBytes('/data/file', Uint8Array.of(3, 4));
  await files.appendBytes('/data/file', Uint8Array.of(5, 6));

  const bytes = await files.readBytes('/data/file', { offset: 4, length: 10 });

  expect([...bytes]).toEqual([4, 5, 6]);
});

test('fails requests while offline', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.controls.setConditions({ isOnline: false });

  await phone.tapButton('Sign in');

  await expect(phone.getText('Needs connection.')).toBeVisible();
});

test('closes an open socket when going offline', async ({ openPhone }) => {
  const phone = await openPhone();

  const isStillOpen = await phone.page.evaluate(() => {
    const { adapters, setConditions } = window.preview;
    const socket = adapters.transport.createWebSocket(
      `${adapters.serverUrl.replace('http', 'ws')}/events`,
    );
    return new Promise((resolve, reject) => {
      socket.onerror = reject;
      socket.onopen = () => {
        setConditions({ isOnline: false });
        resolve(socket.readyState === WebSocket.OPEN);
      };
    });
  });

  expect(isStillOpen).toBe(false);
});

test('plays a pending memo', async ({ openPhone }) => {
  const phone = await openPhone();
  await openNewJournal(phone);
  await phone.controls.setConditions({ isOnline: false });
  await recordSpeech(phone);

  await phone.tapButton('Play recording');

  await expect
    .poll(
      async () => (await phone.services.playback.store.getState()).positionMs,
      { intervals: [100] },
    )
    .toBeGreaterThan(0);
});
