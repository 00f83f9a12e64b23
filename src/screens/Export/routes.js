import { ExportScreen } from './ExportScreen';
import { PlainExportScreen } from './PlainExportScreen';

export const EXPORT_ROUTES = [
  { name: 'Export', component: ExportScreen },
  { name: 'PlainExport', component: PlainExportScreen },
];
