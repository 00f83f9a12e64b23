/** Lowest first. The names are the same in every language. */
export const PLAN_NAMES = { free: 'Free', comfort: 'Comfort', pro: 'Pro' };

export const PLANS = Object.keys(PLAN_NAMES);

/** @returns {'upgrade' | 'downgrade' | 'none'} */
export function getChangeKind(currentPlan, targetPlan) {
  if (currentPlan === targetPlan) {
    return 'none';
  }
  return PLANS.indexOf(targetPlan) > PLANS.indexOf(currentPlan)
    ? 'upgrade'
    : 'downgrade';
}

/** What a move to a plan with `targetLimits` does to the data on this phone. */
export function getDowngradeEffects({ targetLimits, journalCount, isSyncing }) {
  const writableCount = targetLimits.journalCount ?? Infinity;
  return {
    readOnlyJournalCount: Math.max(0, journalCount - writableCount),
    isSyncPaused: isSyncing && !targetLimits.sync,
  };
}
