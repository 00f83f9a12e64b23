/**
 * The phone's Billing: the server holds the plan and verifies each change.
 *
 * @returns {import('../../native/interfaces').Billing}
 */
export function createServerBilling(billingApi) {
  return {
    getPlan: async () => (await billingApi.getAccount()).plan,
    purchase: async plan => (await billingApi.purchasePlan(plan)).plan,
    restore: async () => (await billingApi.restorePlan()).plan,
  };
}
