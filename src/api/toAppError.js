import { isCancel } from 'axios';
import { z } from 'zod';
import { AppError } from '../utils/AppError';

/** What a proxy answers while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

const errorBodySchema = z.looseObject({
  code: z.string(),
  message: z.string(),
});

/**
 * Converts an axios failure. The code comes from the server's error body and
 * never from the status alone, so a proxy's 410 page cannot erase the phone.
 */
export function toAppError(error) {
  if (isCancel(error)) {
    return new AppError('cancelled', 'The request was cancelled');
  }
  if (!error.response) {
    return new AppError(
      'offline',
      `The request got no reply: code=${error.code}`,
    );
  }
  const { status, headers, data } = error.response;
  const body = errorBodySchema.safeParse(data);
  if (!body.success) {
    const code = GATEWAY_STATUSES.includes(status) ? 'offline' : 'server_error';
    return new AppError(
      code,
      `The reply with status=${status} has no error code`,
    );
  }
  const { code, message, ...details } = body.data;
  const retryAfterSec = Number(headers['retry-after']) || 0;
  return new AppError(code, message, { ...details, retryAfterSec });
}
