import { SessionToken } from './generated/schemas';
import { PATHS } from './paths';

export const createAuthApi = http => ({
  createSession: data =>
    http.request({
      method: 'post',
      url: PATHS.session,
      data,
      schema: SessionToken,
      isPublic: true,
    }),
  deleteSession: () => http.request({ method: 'delete', url: PATHS.session }),
});
