import { PATHS } from './paths';

export const createStatsApi = http => ({
  // A token would tie the counts to an account.
  reportStats: data =>
    http.request({ method: 'post', url: PATHS.stats, data, isPublic: true }),
});
