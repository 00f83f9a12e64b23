import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const PERMISSIONS_BY_NAME = {
  camera: PERMISSIONS.IOS.CAMERA,
  microphone: PERMISSIONS.IOS.MICROPHONE,
};

/** @returns {import('./interfaces').Permissions} */
export function createPermissions() {
  return {
    request: async name =>
      (await request(PERMISSIONS_BY_NAME[name])) === RESULTS.GRANTED,
    openSettings: () => openSettings('application'),
  };
}
