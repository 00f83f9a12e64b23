const { expect } = require('@playwright/test');

async function openSettings(phone, { plan } = {}) {
  await phone.signIn({ plan });
  await phone.tapButton('Settings');
  await expect(phone.getText('Your plan', { exact: true })).toBeVisible();
}

const getSwitch = (phone, name) => phone.page.getByRole('switch', { name });

const tapRadio = (phone, name) =>
  phone.page.getByRole('radio', { name }).click();

/** Leaves the app and returns to it, with Face ID refusing or accepting. */
async function leaveAndReturn(phone, { isBiometricsAccepted }) {
  await phone.controls.setConditions({ isBiometricsAccepted });
  for (const appState of ['inactive', 'background', 'active']) {
    await phone.controls.setAppState(appState);
  }
}

/** Answers the app's requests to `pathPattern` with `getReply(request)`. */
function stubRoute(phone, pathPattern, getReply) {
  return phone.page.route(pathPattern, async route =>
    route.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      ...(await getReply(route.request())),
    }),
  );
}

module.exports = {
  getSwitch,
  leaveAndReturn,
  openSettings,
  stubRoute,
  tapRadio,
};
