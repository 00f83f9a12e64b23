import { createAccountApi } from './account';
import { createAuthApi } from './auth';
import { createBillingApi } from './billing';
import { createDevicesApi } from './devices';
import { createEmailApi } from './email';
import { createHealthApi } from './health';
import { createStatsApi } from './stats';
import { createSummariesApi } from './summaries';
import { createTranscriptionsApi } from './transcriptions';

export function createApi(http) {
  return {
    account: createAccountApi(http),
    auth: createAuthApi(http),
    billing: createBillingApi(http),
    devices: createDevicesApi(http),
    email: createEmailApi(http),
    health: createHealthApi(http),
    stats: createStatsApi(http),
    summaries: createSummariesApi(http),
    transcriptions: createTranscriptionsApi(http),
  };
}
