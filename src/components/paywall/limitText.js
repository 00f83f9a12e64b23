import { PLAN_NAMES } from '../../services/billing/plans';

/** The limit behind each value of the Paywall's `reason` parameter. */
export const LIMIT_NAMES_BY_REASON = {
  journalLimit: 'journalCount',
  transcriptionQuota: 'transcriptionsPerDay',
  recordingLength: 'maxRecordingSec',
  summaryQuota: 'summariesPerDay',
  sync: 'sync',
  pdfExport: 'pdfExport',
};

/** The fields of a plan's limits, in the order that the Paywall lists them. */
export const LIMIT_NAMES = Object.values(LIMIT_NAMES_BY_REASON);

/** One limit of a plan in words. `t` is bound to the paywall namespace. */
export function formatLimit(t, planLimits, limitName) {
  const value = planLimits[limitName];
  if (value === null) {
    return t('values.unlimited');
  }
  if (typeof value === 'boolean') {
    return t(value ? 'values.included' : 'values.excluded');
  }
  if (limitName === 'maxRecordingSec') {
    return t('values.minutes', { minutes: Math.floor(value / 60) });
  }
  return String(value);
}

/** Why the Paywall opened, or just the plan if it has no such limit. */
export function formatReason(t, { plan, limits }, reason) {
  const limitName = LIMIT_NAMES_BY_REASON[reason];
  const limit = limits[plan][limitName];
  const isLimited = limit === false || typeof limit === 'number';
  if (!isLimited) {
    return t('reasons.none', { plan: PLAN_NAMES[plan] });
  }
  return t(`reasons.${reason}`, {
    plan: PLAN_NAMES[plan],
    count: Number(limit),
    value: formatLimit(t, limits[plan], limitName),
  });
}
