import sodium from 'libsodium-wrappers';
import { disposePhones } from './phone';

// A short test file would otherwise end while libsodium is still loading.
beforeAll(() => sodium.ready);
afterEach(disposePhones);
