import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  Footnote,
  LoadingState,
} from '../../components/common';
import { LinkSteps } from '../../components/link/LinkSteps';
import { Viewfinder } from '../../components/link/Viewfinder';
import { useAdapters, useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useAppStores';
import { logError } from '../../utils/logError';
import { NeedsConnection } from './NeedsConnection';
import { useCameraAccess } from './useCameraAccess';

function Scanner({ onError }) {
  const { t } = useTranslation('link');
  const { linkJoining } = useServices();
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  const handleScan = useCallback(
    text =>
      linkJoining.scanCode(text).then(
        isLinkCode => setHasSeenOtherCode(!isLinkCode),
        error => logError('scanCode', error),
      ),
    [linkJoining],
  );
  return (
    <>
      <Viewfinder onScan={handleScan} onError={onError} />
      {hasSeenOtherCode && (
        <Banner title={t('scan.otherCode')} message={t('scan.otherCodeHint')} />
      )}
      <LinkSteps steps={[t('scan.step1'), t('scan.step2'), t('scan.step3')]} />
      <Footnote isCentered>{t('scan.warning')}</Footnote>
    </>
  );
}

function CameraPane() {
  const { t } = useTranslation('link');
  const { permissions } = useAdapters();
  const { access, requestAccess, reportFailure } = useCameraAccess();
  if (access === 'asking') {
    return <LoadingState />;
  }
  if (access === 'granted') {
    return <Scanner onError={reportFailure} />;
  }
  const actions = {
    denied: {
      label: t('common:openSettings'),
      onPress: permissions.openSettings,
    },
    failed: { label: t('common:tryAgain'), onPress: requestAccess },
  };
  return (
    <EmptyState
      icon={CameraOff}
      tone="warning"
      title={t(`camera.${access}.title`)}
      message={t(`camera.${access}.message`)}
      action={actions[access]}
    />
  );
}

export function ScanCodePane() {
  return useIsOnline() ? <CameraPane /> : <NeedsConnection />;
}
