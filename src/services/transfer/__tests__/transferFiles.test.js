import fs from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { createSignedInPhone } from '../../../../dev/testing/phone';
import { getSharedFile } from '../../../../dev/testing/transfer';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { createTask } from '../task';

describe('a file that is ready in the background', () => {
  let phone;
  let controller;
  let sharing;

  beforeEach(async () => {
    phone = await createSignedInPhone();
    controller = new AbortController();
    phone.adapters.appState.setState('background');
    const task = createTask({ signal: controller.signal });
    sharing = phone.services.transferFiles.shareNewFile(
      { name: 'Journal.txt', mimeType: 'text/plain', task },
      path => fs.writeFileSync(path, 'Text'),
    );
    await waitUntil(() => phone.listLooseFiles().length === 1);
    await setImmediate();
  });

  test('is offered only when the app is active again', async () => {
    expect(getSharedFile(phone)).toBeUndefined();
    phone.adapters.appState.setState('active');
    expect(await sharing).toEqual({ isShared: true });
  });

  test('is removed when the task is cancelled', async () => {
    controller.abort();
    await expect(sharing).rejects.toMatchObject({ code: 'cancelled' });
    expect(phone.listLooseFiles()).toEqual([]);
  });
});
