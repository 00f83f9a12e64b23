import { SHEET_OPTIONS } from '../../navigation/screenOptions';
import { PaywallScreen } from './PaywallScreen';

export const PAYWALL_ROUTES = [
  { name: 'Paywall', component: PaywallScreen, options: SHEET_OPTIONS },
];
