import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  EmptyState,
  Footnote,
  LoadingState,
  OfflineBanner,
} from '../../components/common';
import { CodeCard } from '../../components/link/CodeCard';
import { LinkFailure } from '../../components/link/LinkFailure';
import { LinkSteps } from '../../components/link/LinkSteps';
import { LinkedState } from '../../components/link/LinkedState';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useIsOnline } from '../../hooks/useAppStores';
import { useIsSyncIncluded, useSyncPaywall } from '../../hooks/useSync';
import { logError } from '../../utils/logError';
import { NeedsConnection } from './NeedsConnection';
import { WaitingState } from './WaitingState';

/** Shows a code while the pane is mounted, and withdraws it afterwards. */
function useInvitation(canShowCode) {
  const { linkInvitation } = useServices();
  const state = useStore(linkInvitation.store);
  const { mutate: showCode } = useActionMutation({
    mutationFn: () => linkInvitation.showCode(),
  });

  useEffect(() => {
    if (canShowCode) {
      showCode();
    }
  }, [canShowCode, showCode]);

  useEffect(
    () => () => {
      linkInvitation.cancel().catch(error => logError('cancelLink', error));
    },
    [linkInvitation],
  );

  return { ...state, showCode };
}

export function ShowCodePane() {
  const { t } = useTranslation('link');
  const isOnline = useIsOnline();
  const isIncluded = useIsSyncIncluded();
  const openPaywall = useSyncPaywall();
  const { status, qrText, expiresAt, deviceName, errorCode, showCode } =
    useInvitation(isIncluded && isOnline);

  if (status === 'linked') {
    return <LinkedState message={t('linked.inviting', { name: deviceName })} />;
  }
  if (!isIncluded) {
    return (
      <EmptyState
        icon={Sparkles}
        title={t('show.proTitle')}
        message={t('show.proMessage')}
        action={{ label: t('common:seePlans'), onPress: openPaywall }}
      />
    );
  }
  if (status === 'showing') {
    return (
      <>
        <OfflineBanner message={t('offline')} />
        <CodeCard qrText={qrText} expiresAt={expiresAt} />
        <LinkSteps
          steps={[t('show.step1'), t('show.step2'), t('show.step3')]}
        />
        <Footnote isCentered>{t('show.warning')}</Footnote>
      </>
    );
  }
  if (!isOnline) {
    return <NeedsConnection />;
  }
  if (status === 'failed') {
    return <LinkFailure side="show" errorCode={errorCode} onRetry={showCode} />;
  }
  if (status === 'keySent') {
    return (
      <WaitingState
        icon={Smartphone}
        title={t('join.waitingTitle')}
        message={t('show.finishing', { name: deviceName })}
      />
    );
  }
  return <LoadingState message={t('show.creating')} />;
}
