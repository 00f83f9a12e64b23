import './src/native/installPolyfills';
import { registerRootComponent } from 'expo';
import App from './App';
import { createAdapters } from './src/native/createAdapters';

const adapters = createAdapters();

function Root() {
  return <App adapters={adapters} />;
}

registerRootComponent(Root);
