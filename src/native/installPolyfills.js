import { LogBox } from 'react-native';
import { install } from 'react-native-quick-crypto';

// libsodium captures crypto.getRandomValues while its module loads.
install();

// Hermes has no WebAssembly. libsodium falls back to JavaScript, but leaves its
// first attempt as an unhandled rejection, which development builds display.
LogBox.ignoreLogs([/WebAssembly/]);
