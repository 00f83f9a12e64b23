/** The fields of a plan's limits, in the order that the Paywall lists them. */
export const LIMIT_NAMES = [
  'journalCount',
  'transcriptionsPerDay',
  'maxRecordingSec',
  'summariesPerDay',
  'sync',
  'pdfExport',
];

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
