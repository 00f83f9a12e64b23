import { BackupScreen } from './BackupScreen';
import { RestoreScreen } from './RestoreScreen';

export const BACKUP_ROUTES = [
  { name: 'Backup', component: BackupScreen },
  { name: 'Restore', component: RestoreScreen },
];

/** Opens over Sign-in, and stays open while the restore erases the phone. */
export const KEY_MISSING_RESTORE_ROUTE = {
  name: 'KeyMissingRestore',
  component: RestoreScreen,
  initialParams: { isKeyMissing: true },
};
