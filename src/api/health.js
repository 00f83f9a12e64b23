import { PATHS } from './paths';

export const createHealthApi = http => ({
  getHealth: () => http.request({ url: PATHS.health, isPublic: true }),
});
