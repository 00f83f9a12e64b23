import { LinkDeviceScreen } from './LinkDeviceScreen';

export const LINK_ROUTES = [
  { name: 'LinkDevice', component: LinkDeviceScreen },
];
