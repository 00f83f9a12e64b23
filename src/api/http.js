import axios from 'axios';
import { AppError } from '../utils/AppError';
import { createEmitter } from '../utils/createEmitter';
import { toAppError } from './toAppError';

const DEFAULT_TIMEOUT_MS = 10_000;

function parseReply(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    const fieldPath = result.error.issues[0].path.join('.');
    throw new AppError(
      'server_error',
      `The reply is invalid at path=${fieldPath}`,
    );
  }
  return result.data;
}

/** The app's one axios instance. It never logs a request or a reply. */
export function createHttp({ serverUrl, transport, getToken }) {
  const outcomes = createEmitter();
  const client = axios.create({
    baseURL: serverUrl,
    adapter: transport.httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
  });

  client.interceptors.response.use(undefined, error =>
    Promise.reject(toAppError(error)),
  );

  /** Takes axios options, plus the reply's zod `schema` and `isPublic` (no token). */
  async function request({ schema, isPublic = false, ...options }) {
    const token = isPublic ? null : await getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      const { data } = await client.request({ ...options, headers });
      outcomes.emit({ token, error: null });
      return schema && parseReply(schema, data);
    } catch (error) {
      if (error.code !== 'cancelled') {
        outcomes.emit({ token, error });
      }
      throw error;
    }
  }

  return {
    request,
    /** Listeners receive `{token, error}` for each finished request. */
    subscribe: outcomes.subscribe,
  };
}
