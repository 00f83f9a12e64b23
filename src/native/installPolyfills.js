import { install } from 'react-native-quick-crypto';

// libsodium captures crypto.getRandomValues while its module loads.
install();
