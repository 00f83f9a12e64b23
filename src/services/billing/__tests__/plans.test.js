import { getChangeKind, getDowngradeEffects } from '../plans';

test.each([
  ['free', 'comfort', 'upgrade'],
  ['comfort', 'pro', 'upgrade'],
  ['pro', 'comfort', 'downgrade'],
  ['comfort', 'free', 'downgrade'],
  ['pro', 'pro', 'none'],
])('classifies %s to %s as %s', (currentPlan, targetPlan, expected) => {
  expect(getChangeKind(currentPlan, targetPlan)).toBe(expected);
});

test.each([
  [5, 3, 2],
  [2, 3, 0],
  [5, null, 0],
])(
  'with %d journals and a limit of %s, %d become read-only',
  (journalCount, limit, expected) => {
    const effects = getDowngradeEffects({
      targetLimits: { journalCount: limit },
      journalCount,
    });

    expect(effects.readOnlyJournalCount).toBe(expected);
  },
);

test.each([true, false])('pauses sync only if isSyncing=%s', isSyncing => {
  const effects = getDowngradeEffects({
    targetLimits: { journalCount: 3, sync: false },
    journalCount: 1,
    isSyncing,
  });

  expect(effects.isSyncPaused).toBe(isSyncing);
});
