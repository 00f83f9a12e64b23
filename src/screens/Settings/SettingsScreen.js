import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Footnote,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { PlanCard } from '../../components/settings/PlanCard';
import { DataSection } from '../../components/transfer/DataSection';
import { RecoveryWarning } from '../../components/sync/RecoveryWarning';
import { SyncSection } from '../../components/sync/SyncSection';
import { useServices } from '../../context/ServicesContext';
import { AccountSection } from './AccountSection';
import { GeneralSection } from './GeneralSection';
import { PrivacySection } from './PrivacySection';
import { SupportSection } from './SupportSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { account } = useServices();

  // Another linked iPhone may have used some of today's quota.
  useEffect(() => {
    account.requestRefresh();
  }, [account]);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <OfflineBanner message={t('offline')} />
      <PlanCard />
      <SyncSection />
      <RecoveryWarning />
      <GeneralSection />
      <DataSection />
      <PrivacySection />
      <SupportSection />
      <AccountSection />
      <Footnote isCentered>{t('common:disclaimer')}</Footnote>
    </Screen>
  );
}
