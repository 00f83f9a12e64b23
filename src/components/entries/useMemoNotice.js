import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useIsOnline } from '../../hooks/useAppStores';
import { useErrorText } from '../../hooks/useErrorText';
import { useNow } from '../../hooks/useNow';

const HOUR_MS = 3_600_000;

const PAYWALL_REASONS = {
  quota_exceeded: 'transcriptionQuota',
  recording_too_long: 'recordingLength',
};

/** Why the memo of `entry` has no text yet and what to do about it, as `Banner` props. */
export function useMemoNotice(entry) {
  const { t } = useTranslation('entries');
  const navigation = useNavigation();
  const { transcriptions } = useServices();
  const getErrorText = useErrorText('entries');
  const isOnline = useIsOnline();
  const now = useNow();
  const retry = useActionMutation({
    mutationFn: () => transcriptions.retry(entry.id),
  });
  const { errorCode, isBlocked, hasAudio, expiresAt } = entry.memo;

  if (!errorCode) {
    return isOnline
      ? { tone: 'accent', message: t('memo.inProgress') }
      : { title: t('common:needsConnection'), message: t('memo.offline') };
  }

  const title = getErrorText({ code: errorCode });
  if (isBlocked) {
    const params = { reason: PAYWALL_REASONS[errorCode] };
    return {
      tone: 'accent',
      title,
      message: t(`memo.blocked.${errorCode}`),
      action: {
        icon: Sparkles,
        label: t('memo.upgrade'),
        onPress: () => navigation.navigate('Paywall', params),
      },
    };
  }
  if (entry.status !== 'failed') {
    return { title, message: t('memo.retrying') };
  }
  if (!hasAudio) {
    return { tone: 'danger', title, message: t('memo.audioDeleted') };
  }
  return {
    tone: 'danger',
    title,
    message: expiresAt
      ? t('memo.audioExpires', {
          count: Math.max(1, Math.round((expiresAt - now) / HOUR_MS)),
        })
      : t('memo.audioKept'),
    action: { icon: RotateCw, label: t('memo.retry'), onPress: retry.mutate },
  };
}
