import { QueryObserver } from '@tanstack/react-query';
import { createSignedInPhone } from '../../../dev/testing/phone';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { connectQueryClient, createQueryClient } from '../queryClient';

const QUERY_KEY = ['local', 'journals'];

let phone;
let queryClient;
let disconnect;

beforeEach(async () => {
  phone = await createSignedInPhone();
  queryClient = createQueryClient();
  disconnect = connectQueryClient(
    queryClient,
    phone.services,
    phone.adapters.appState,
  );
});

afterEach(() => disconnect());

function observeQuery(queryFn) {
  new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn,
    gcTime: Infinity,
  }).subscribe(() => {});
}

test('reads again when a write commits during the first read', async () => {
  const firstRead = Promise.withResolvers();
  observeQuery(
    jest
      .fn(() => phone.services.journals.listJournals())
      .mockReturnValueOnce(firstRead.promise),
  );

  await phone.createJournal();
  firstRead.resolve([]);

  await waitUntil(() => queryClient.getQueryData(QUERY_KEY)?.length);
  expect(queryClient.getQueryData(QUERY_KEY)).toMatchObject([
    { name: 'Personal' },
  ]);
});

test('drops decrypted data on sign-out', async () => {
  await phone.createJournal();
  observeQuery(() => phone.services.journals.listJournals());
  await waitUntil(() => queryClient.getQueryData(QUERY_KEY));

  await phone.services.session.signOut();

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});
