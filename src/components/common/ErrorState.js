import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, namespace, title, onRetry }) {
  const { t } = useTranslation('common');
  const getErrorText = useErrorText(namespace);
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title ?? t('loadFailed')}
      message={getErrorText(error)}
      action={onRetry && { label: t('tryAgain'), onPress: onRetry }}
    />
  );
}
