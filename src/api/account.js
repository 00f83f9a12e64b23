import { Account } from './generated/schemas';
import { PATHS } from './paths';

export const createAccountApi = http => ({
  getAccount: () => http.request({ url: PATHS.account, schema: Account }),
  updateTimeZone: timeZone =>
    http.request({
      method: 'put',
      url: PATHS.timeZone,
      data: { timeZone },
      schema: Account,
    }),
  deleteAccount: () => http.request({ method: 'delete', url: PATHS.account }),
});
