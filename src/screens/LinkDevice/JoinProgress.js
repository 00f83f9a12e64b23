import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LoadingState } from '../../components/common';
import { LinkFailure } from '../../components/link/LinkFailure';
import { LinkedState } from '../../components/link/LinkedState';
import { MergeConfirmation } from '../../components/link/MergeConfirmation';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { WaitingState } from './WaitingState';

/** Everything that follows a scanned code. */
export function JoinProgress() {
  const { t } = useTranslation('link');
  const { linkJoining } = useServices();
  const { status, merge, progress, errorCode } = useStore(linkJoining.store);
  const reset = useActionMutation({ mutationFn: () => linkJoining.reset() });

  switch (status) {
    case 'confirming':
      return <MergeConfirmation merge={merge} />;
    case 'waiting':
      return (
        <WaitingState
          icon={Smartphone}
          title={t('join.waitingTitle')}
          message={t('join.waitingMessage')}
          action={{
            variant: 'secondary',
            label: t('common:cancel'),
            onPress: reset.mutate,
          }}
        />
      );
    case 'finishing':
      return (
        <WaitingState
          icon={KeyRound}
          title={t('join.finishingTitle')}
          message={t('join.finishingMessage')}
          progress={progress}
        />
      );
    case 'linked':
      return <LinkedState message={t('linked.joining')} />;
    case 'failed':
      return (
        <LinkFailure side="scan" errorCode={errorCode} onRetry={reset.mutate} />
      );
    default:
      return <LoadingState message={t('join.preparing')} />;
  }
}
