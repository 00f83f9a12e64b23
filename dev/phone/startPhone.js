import axios from 'axios';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createAdapters } from '../adapters/createAdapters';
import { createControls } from './createControls';
import { SystemOverlay } from './SystemOverlay';
import { applyTextScale } from './textScale';

/** Waits until no other tab runs this phone, whose SQLite files are exclusive. */
function acquirePhoneLock() {
  const root = document.getElementById('root');
  root.dataset.notice = 'This phone is open in another tab.';
  return new Promise(resolve => {
    navigator.locks.request('phone', () => {
      delete root.dataset.notice;
      resolve();
      return new Promise(() => {});
    });
  });
}

export async function startPhone({ language, model, textScale }) {
  const { classList, style } = document.documentElement;
  classList.add('phone');
  style.setProperty('--top-inset', `${model.topInset}px`);
  style.setProperty('--bottom-inset', `${model.bottomInset}px`);
  applyTextScale(textScale);

  await acquirePhoneLock();
  const { serverUrl } = (await axios.get('/preview/config')).data;
  const adapters = await createAdapters({ serverUrl, language, model });

  const services = await new Promise(resolve =>
    registerRootComponent(() => (
      <App adapters={adapters} onServicesCreated={resolve} />
    )),
  );
  createRoot(document.getElementById('system-root')).render(
    <SystemOverlay services={services} model={model} />,
  );
  window.preview = createControls({ adapters, services });
  window.frameElement?.dispatchEvent(new Event('phoneready'));
}
