/**
 * A Billing for tests, which can return any plan, fail, or be slow.
 *
 * @param {{plan: string}} account Holds the plan. With the fake API of
 *   api.fake.js here, `GET /account` reports each change.
 */
export function createFakeBilling(account = { plan: 'free' }) {
  let pendingRelease = null;

  async function applyPlan(getPlan) {
    await pendingRelease;
    if (billing.error) {
      throw billing.error;
    }
    account.plan = getPlan();
    return account.plan;
  }

  const billing = {
    /** The plan that `restore` returns to; null keeps the current one. */
    restorablePlan: null,
    /** Every call rejects with it while it is set. */
    error: null,

    /** Keeps calls pending until the returned function is called. */
    delayCalls() {
      let releaseCalls;
      pendingRelease = new Promise(resolve => {
        releaseCalls = resolve;
      });
      return releaseCalls;
    },

    getPlan: () => applyPlan(() => account.plan),
    purchase: plan => applyPlan(() => plan),
    restore: () => applyPlan(() => billing.restorablePlan ?? account.plan),
  };
  return billing;
}
