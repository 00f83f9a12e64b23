import { createAccountApi } from './account';
import { createAuthApi } from './auth';
import { createBillingApi } from './billing';
import { createDevicesApi } from './devices';
import { createHealthApi } from './health';
import { createTranscriptionsApi } from './transcriptions';

export function createApi(http) {
  return {
    account: createAccountApi(http),
    auth: createAuthApi(http),
    billing: createBillingApi(http),
    devices: createDevicesApi(http),
    health: createHealthApi(http),
    transcriptions: createTranscriptionsApi(http),
  };
}
