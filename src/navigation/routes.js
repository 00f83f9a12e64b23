import { BACKUP_ROUTES } from '../screens/Backup/routes';
import { CALENDAR_ROUTES } from '../screens/Calendar/routes';
import { EntryDetailScreen } from '../screens/EntryDetail/EntryDetailScreen';
import { EXPORT_ROUTES } from '../screens/Export/routes';
import { IMPORT_ROUTES } from '../screens/Import/routes';
import { JournalDetailScreen } from '../screens/JournalDetail/JournalDetailScreen';
import { JournalEditorScreen } from '../screens/JournalEditor/JournalEditorScreen';
import { JournalsScreen } from '../screens/Journals/JournalsScreen';
import { LINK_ROUTES } from '../screens/LinkDevice/routes';
import { PAYWALL_ROUTES } from '../screens/Paywall/routes';
import { RecorderScreen } from '../screens/Recorder/RecorderScreen';
import { SEARCH_ROUTES } from '../screens/Search/routes';
import { SETTINGS_ROUTES } from '../screens/Settings/routes';
import { SUMMARY_ROUTES } from '../screens/Summaries/routes';
import { SHEET_OPTIONS } from './screenOptions';

/** The screens of a signed-in session; the first is the home screen. */
export const ROUTES = [
  {
    name: 'Journals',
    component: JournalsScreen,
    // The brand is not a button, so it takes no glass capsule on iOS 26.
    options: { headerLeftBackgroundVisible: false },
  },
  {
    name: 'JournalEditor',
    component: JournalEditorScreen,
    options: SHEET_OPTIONS,
  },
  { name: 'JournalDetail', component: JournalDetailScreen },
  { name: 'EntryDetail', component: EntryDetailScreen },
  {
    name: 'Recorder',
    component: RecorderScreen,
    options: { ...SHEET_OPTIONS, presentation: 'fullScreenModal' },
  },
  ...PAYWALL_ROUTES,
  ...SETTINGS_ROUTES,
  ...LINK_ROUTES,
  ...CALENDAR_ROUTES,
  ...SEARCH_ROUTES,
  ...SUMMARY_ROUTES,
  ...BACKUP_ROUTES,
  ...EXPORT_ROUTES,
  ...IMPORT_ROUTES,
];
