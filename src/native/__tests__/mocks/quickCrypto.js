// react-native-quick-crypto: node:crypto, apart from the result types below.
import { Buffer } from 'node:buffer';
import nodeCrypto from 'node:crypto';

const QuickCrypto = {
  ...nodeCrypto,
  getRandomValues: array => nodeCrypto.randomFillSync(array),

  hkdfSync: (...parameters) => Buffer.from(nodeCrypto.hkdfSync(...parameters)),

  generateKeyPairSync(type, options) {
    const pair = nodeCrypto.generateKeyPairSync(type, options);
    return {
      publicKey: new Uint8Array(pair.publicKey).buffer,
      privateKey: new Uint8Array(pair.privateKey).buffer,
    };
  },
};

export function install() {
  global.crypto = QuickCrypto;
}

export default QuickCrypto;
