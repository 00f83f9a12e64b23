import { GLOBALLY_HANDLED_CODES } from '../../constants/errorCodes';

const SECOND_MS = 1000;
const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 120 * SECOND_MS];
const BLOCKED_DELAY_MS = 60 * SECOND_MS;
const MAX_CONNECTION_DELAY_MS = 600 * SECOND_MS;
const AUDIO_RETENTION_MS = 24 * 3600 * SECOND_MS;

const PERMANENT_CODES = ['audio_unreadable', 'no_speech'];
const PLAN_CODES = ['quota_exceeded', 'recording_too_long'];
/** Failures that say nothing about the recording, and so use no retry. */
const CONNECTION_CODES = [
  ...GLOBALLY_HANDLED_CODES,
  'cancelled',
  'rate_limited',
  'service_unavailable',
];

export const QUEUED_FIELDS = {
  status: 'pending_upload',
  errorCode: null,
  blockedPlan: null,
  nextAttemptAt: 0,
};

function getErrorCode(error) {
  const isNotConfigured = error.details?.reason === 'not_configured';
  return isNotConfigured ? 'engine_not_configured' : (error.code ?? 'unknown');
}

/** The changes to `memo` after an attempt that failed with `error`. */
export function getFailureChanges(memo, error, { now, plan, failureStreak }) {
  const errorCode = getErrorCode(error);
  const getAttemptTime = delayMs =>
    now + Math.max(delayMs, (error.details?.retryAfterSec ?? 0) * SECOND_MS);

  if (CONNECTION_CODES.includes(errorCode)) {
    const delayMs = Math.min(
      2 ** failureStreak * SECOND_MS,
      MAX_CONNECTION_DELAY_MS,
    );
    return { ...QUEUED_FIELDS, nextAttemptAt: getAttemptTime(delayMs) };
  }
  if (PLAN_CODES.includes(errorCode)) {
    const nextAttemptAt = getAttemptTime(BLOCKED_DELAY_MS);
    return { ...QUEUED_FIELDS, errorCode, blockedPlan: plan, nextAttemptAt };
  }
  if (PERMANENT_CODES.includes(errorCode)) {
    return { status: 'failed', errorCode, expiresAt: now + AUDIO_RETENTION_MS };
  }
  if (memo.retryCount >= RETRY_DELAYS_MS.length) {
    return { status: 'failed', errorCode };
  }
  return {
    ...QUEUED_FIELDS,
    errorCode,
    retryCount: memo.retryCount + 1,
    nextAttemptAt: getAttemptTime(RETRY_DELAYS_MS[memo.retryCount]),
  };
}

/** When `memo` may be sent next; Infinity while it waits for the user or the plan. */
export function getNextAttemptTime(memo, { plan, limits, usage }) {
  // A memo is still `transcribing` here only if its result could not be saved.
  if (!['pending_upload', 'transcribing'].includes(memo.status)) {
    return Infinity;
  }
  if (memo.blockedPlan === null) {
    return memo.nextAttemptAt;
  }
  if (memo.blockedPlan !== plan) {
    return 0;
  }
  const hasQuota =
    usage.transcriptions < (limits[plan].transcriptionsPerDay ?? Infinity);
  return memo.errorCode === 'quota_exceeded' && hasQuota
    ? memo.nextAttemptAt
    : Infinity;
}
