import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useIsSyncIncluded } from '../../hooks/useSync';
import { logError } from '../../utils/logError';
import { JoinProgress } from './JoinProgress';
import { MergeButtons } from './MergeButtons';
import { ScanCodePane } from './ScanCodePane';
import { ShowCodePane } from './ShowCodePane';

const SIDES = ['show', 'scan'];
const CHOOSING_STATUSES = ['idle', 'showing', 'failed'];

export function LinkDeviceScreen() {
  const { t } = useTranslation('link');
  const { linkInvitation, linkJoining, keepAwake } = useServices();
  const isIncluded = useIsSyncIncluded();
  const invitationStatus = useStore(
    linkInvitation.store,
    state => state.status,
  );
  const joiningStatus = useStore(linkJoining.store, state => state.status);
  const [side, setSide] = useState(
    isIncluded && joiningStatus === 'idle' ? 'show' : 'scan',
  );
  const isChoosing = [invitationStatus, joiningStatus].every(status =>
    CHOOSING_STATUSES.includes(status),
  );

  useEffect(
    () => () => {
      linkJoining.reset().catch(error => logError('resetJoining', error));
    },
    [linkJoining],
  );

  // Auto-Lock would suspend this phone while the user is busy with the other one.
  useEffect(() => {
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [keepAwake]);

  const scanPane =
    joiningStatus === 'idle' ? <ScanCodePane /> : <JoinProgress />;

  return (
    <Screen footer={joiningStatus === 'confirming' && <MergeButtons />}>
      <ScreenHeader title={t('title')} />
      {isChoosing && (
        <SegmentedControl
          label={t('title')}
          options={SIDES.map(value => ({ value, label: t(`${value}.tab`) }))}
          value={side}
          onChange={setSide}
        />
      )}
      {side === 'show' ? <ShowCodePane /> : scanPane}
    </Screen>
  );
}
