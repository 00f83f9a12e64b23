import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import { EmptyState } from '../common';

/** `side` is 'show' or 'scan'. */
export function LinkFailure({ side, errorCode, onRetry }) {
  const { t } = useTranslation('link');
  const getErrorText = useErrorText('link');
  const action = { label: t(`${side}.retry`), onPress: onRetry };
  if (errorCode === 'link_expired') {
    return (
      <EmptyState
        icon={TimerOff}
        tone="warning"
        title={t('errors:link_expired')}
        message={t(`${side}.expired`)}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={errorCode === 'link_unverified' ? ShieldAlert : CircleAlert}
      tone="danger"
      title={t('failed')}
      message={getErrorText({ code: errorCode })}
      action={action}
    />
  );
}
