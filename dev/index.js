import { loadFonts } from './fonts';
import { parseOptions } from './options';
import { startPhone } from './phone/startPhone';
import { startShell } from './shell/startShell';

/**
 * The shell (frame and controls) loads this same page into an iframe with
 * `view=screen`, so the app has a viewport of its own, as on a phone.
 */
async function startPreview() {
  const options = parseOptions(window.location.search);

  // An origin per phone gives each its own SQLite, files and keychain.
  const hostname = `${options.phoneName}.localhost`;
  if (options.phoneName && window.location.hostname !== hostname) {
    const url = new URL(window.location.href);
    url.hostname = hostname;
    window.location.replace(url);
    return;
  }

  await loadFonts();
  await (options.isScreenOnly ? startPhone(options) : startShell(options));
}

startPreview().catch(error => {
  document.getElementById('root').textContent = error.message;
  throw error;
});
