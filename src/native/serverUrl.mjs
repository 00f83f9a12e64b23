// An .mjs file, so that the build scripts apply the same rule under Node.

const DEVELOPMENT_SERVER_PORT = 3000;

function parseServerUrl(text, protocols) {
  const url = text && URL.canParse(text) ? new URL(text) : null;
  const isValid =
    url !== null &&
    protocols.includes(url.protocol) &&
    url.href === url.origin + url.pathname;
  if (!isValid) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL=${text ?? ''} must be a URL with protocol ${protocols.join(' or ')} and no credentials, query or fragment`,
    );
  }
  return url.href.replace(/\/+$/, '');
}

export function getReleaseServerUrl(configuredUrl) {
  return parseServerUrl(configuredUrl, ['https:']);
}

/** Defaults to the machine that serves the JavaScript bundle. */
export function getDevelopmentServerUrl(configuredUrl, bundleUrl) {
  return configuredUrl
    ? parseServerUrl(configuredUrl, ['http:', 'https:'])
    : `http://${new URL(bundleUrl).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
