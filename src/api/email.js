import { EmailSettings } from './generated/schemas';
import { PATHS } from './paths';

export const createEmailApi = http => ({
  getEmail: () => http.request({ url: PATHS.email, schema: EmailSettings }),
  requestCode: ({ address, language }) =>
    http.request({
      method: 'put',
      url: PATHS.email,
      data: { address, language },
      schema: EmailSettings,
    }),
  confirmCode: code =>
    http.request({
      method: 'post',
      url: PATHS.emailConfirmation,
      data: { code },
      schema: EmailSettings,
    }),
  deleteEmail: () => http.request({ method: 'delete', url: PATHS.email }),
});
