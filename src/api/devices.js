import { DeviceList } from './generated/schemas';
import { PATHS } from './paths';

export const createDevicesApi = http => ({
  listDevices: async () =>
    (await http.request({ url: PATHS.devices, schema: DeviceList })).devices,
  revokeDevice: id => http.request({ method: 'delete', url: PATHS.device(id) }),
});
