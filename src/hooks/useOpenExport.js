import { useNavigation } from '@react-navigation/native';
import { useAccount } from './useAppStores';

export function useCanExportPdf() {
  const account = useAccount();
  return account?.limits[account.plan].pdfExport ?? false;
}

/** Returns `openExport({journalId}?)`, which opens the Paywall if the plan lacks PDF export. */
export function useOpenExport() {
  const navigation = useNavigation();
  const canExportPdf = useCanExportPdf();
  return params =>
    canExportPdf
      ? navigation.navigate('Export', params)
      : navigation.navigate('Paywall', { reason: 'pdfExport' });
}
