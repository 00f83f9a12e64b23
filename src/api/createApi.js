import { createAccountApi } from './account';
import { createAuthApi } from './auth';
import { createBillingApi } from './billing';
import { createDevicesApi } from './devices';
import { createEmailApi } from './email';
import { createHealthApi } from './health';
import { createLinkApi } from './link';
import { createStatsApi } from './stats';
import { createSummariesApi } from './summaries';
import { createSyncApi } from './sync';
import { createTranscriptionsApi } from './transcriptions';

export function createApi(http) {
  return {
    account: createAccountApi(http),
    auth: createAuthApi(http),
    billing: createBillingApi(http),
    devices: createDevicesApi(http),
    email: createEmailApi(http),
    health: createHealthApi(http),
    link: createLinkApi(http),
    stats: createStatsApi(http),
    summaries: createSummariesApi(http),
    sync: createSyncApi(http),
    transcriptions: createTranscriptionsApi(http),
  };
}
