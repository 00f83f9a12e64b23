import { resolveConflict } from '../conflictRules';

const createCandidate = (fields, lastNonceByte = 0) => ({
  record: {
    recordType: 'entry',
    version: 2,
    updatedAt: 1000,
    deletedAt: null,
    ...fields,
  },
  nonce: Uint8Array.of(7, lastNonceByte),
});

/** Both phones must decide alike, whichever candidate is the local one. */
function resolveBothWays(first, second) {
  const result = resolveConflict(first, second);
  expect(resolveConflict(second, first)).toEqual(result);
  return result;
}

test.each([
  ['the higher version', { version: 3, updatedAt: 1 }, 0],
  ['the later edit of equal versions', { updatedAt: 1001 }, 0],
  ['the greater nonce in a full tie', {}, 9],
])('prefers %s and displaces the other text', (_, fields, lastNonceByte) => {
  const winner = createCandidate({ ...fields, body: 'won' }, lastNonceByte);
  const loser = createCandidate({ body: 'lost' }, 5);

  expect(resolveBothWays(winner, loser)).toEqual({
    winner: winner.record,
    displacedEntry: loser.record,
  });
});

test('displaces no text that the winner contains', () => {
  const winner = createCandidate({ version: 3, body: 'Rain. Then sun.' });
  const loser = createCandidate({ body: 'Rain.' });

  expect(resolveBothWays(winner, loser).displacedEntry).toBeNull();
});

test('prefers text to a tombstone of a higher version', () => {
  const tombstone = createCandidate({ version: 9, deletedAt: 1000 });
  const edit = createCandidate({ body: 'unseen' });

  expect(resolveBothWays(tombstone, edit).winner).toBe(edit.record);
});

test('lets a tombstone of a higher version delete a renamed journal', () => {
  const recordType = 'journal';
  const tombstone = createCandidate({ recordType, version: 3, deletedAt: 1 });
  const renamed = createCandidate({ recordType, name: 'Renamed' });

  expect(resolveBothWays(tombstone, renamed).winner).toBe(tombstone.record);
});
