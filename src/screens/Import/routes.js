import { ImportScreen } from './ImportScreen';

export const IMPORT_ROUTES = [{ name: 'Import', component: ImportScreen }];
