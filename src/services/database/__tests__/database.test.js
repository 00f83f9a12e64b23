import { createPhone } from '../../../../dev/testing/phone';
import { getMetadata, setMetadata } from '../metadata';

test('rolls back a transaction that throws', async () => {
  const { database } = await createPhone().launch();
  const failure = database.runTransaction(async transaction => {
    await setMetadata(transaction, 'name', 1);
    throw new Error('failure');
  });
  await expect(failure).rejects.toThrow('failure');
  expect(await getMetadata(database, 'name')).toBeNull();
});

test('hides uncommitted writes from a concurrent query', async () => {
  const { database } = await createPhone().launch();
  let concurrentRead;
  await database
    .runTransaction(async transaction => {
      await setMetadata(transaction, 'name', 1);
      concurrentRead = getMetadata(database, 'name');
      throw new Error('failure');
    })
    .catch(() => {});
  expect(await concurrentRead).toBeNull();
});

test('refuses a database written by a later release', async () => {
  const { database } = await createPhone().launch();
  await database.query('PRAGMA user_version = 999');
  await expect(database.open()).rejects.toMatchObject({
    code: 'database_too_new',
  });
});
