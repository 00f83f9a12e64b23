import { createAccountApi } from './account';
import { Account } from './generated/schemas';
import { PATHS } from './paths';

export const createBillingApi = http => ({
  getAccount: createAccountApi(http).getAccount,
  purchasePlan: plan =>
    http.request({
      method: 'post',
      url: PATHS.purchase,
      data: { plan },
      schema: Account,
    }),
  restorePlan: () =>
    http.request({ method: 'post', url: PATHS.restore, schema: Account }),
});
