import { EmailScreen } from '../Email/EmailScreen';
import { ReminderScreen } from '../Reminder/ReminderScreen';
import { AboutScreen } from './AboutScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { LanguageScreen, SpokenLanguageScreen } from './LanguageScreens';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_ROUTES = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Language', component: LanguageScreen },
  { name: 'SpokenLanguage', component: SpokenLanguageScreen },
  { name: 'Appearance', component: AppearanceScreen },
  { name: 'Reminder', component: ReminderScreen },
  { name: 'Email', component: EmailScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'About', component: AboutScreen },
];
