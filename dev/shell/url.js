/** Returns the URL of this page with the query parameter `name` set. */
export function getUrlWithParameter(name, value) {
  const url = new URL(window.location.href);
  url.searchParams.set(name, value);
  return url.href;
}
