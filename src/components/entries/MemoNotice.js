import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useIsOnline } from '../../hooks/useAppStores';
import { useErrorText } from '../../hooks/useErrorText';
import { useNow } from '../../hooks/useNow';
import { Banner } from '../common';

const HOUR_MS = 3_600_000;

const PAYWALL_REASONS = {
  quota_exceeded: 'transcriptionQuota',
  recording_too_long: 'recordingLength',
};

/**
 * Says why a memo has no text yet and what to do about it. With `isCompact`, a
 * memo that only waits its turn shows nothing.
 */
export function MemoNotice({ entry, isCompact = false }) {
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
  const reason = errorCode && getErrorText({ code: errorCode });
  const retryAction = { label: t('memo.retry'), onPress: retry.mutate };

  function getAudioText() {
    if (!hasAudio) {
      return t('memo.audioDeleted');
    }
    return expiresAt
      ? t('memo.audioExpires', {
          count: Math.max(1, Math.round((expiresAt - now) / HOUR_MS)),
        })
      : t('memo.audioKept');
  }

  if (isBlocked) {
    return (
      <Banner
        tone="accent"
        title={reason}
        message={t(`memo.blocked.${errorCode}`)}
        action={{
          label: t('memo.upgrade'),
          onPress: () =>
            navigation.navigate('Paywall', {
              reason: PAYWALL_REASONS[errorCode],
            }),
        }}
      />
    );
  }
  if (entry.status === 'failed') {
    return (
      <Banner
        tone="danger"
        title={reason}
        message={getAudioText()}
        action={hasAudio && retryAction}
      />
    );
  }
  if (errorCode) {
    return <Banner title={reason} message={t('memo.retrying')} />;
  }
  if (isCompact) {
    return null;
  }
  return isOnline ? (
    <Banner tone="accent" message={t('memo.inProgress')} />
  ) : (
    <Banner title={t('common:needsConnection')} message={t('memo.offline')} />
  );
}
