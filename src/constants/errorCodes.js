/** Failures that the session and connectivity services already act on and show. */
export const GLOBALLY_HANDLED_CODES = [
  'offline',
  'unauthorized',
  'device_revoked',
  'account_gone',
];
