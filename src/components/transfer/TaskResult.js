import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../common';

/** The screen of a finished task, with its details as `children`. */
export function TaskResult({ title, message, onDone, children }) {
  const { t } = useTranslation('common');
  return (
    <Screen footer={<Button label={t('done')} onPress={onDone} />}>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={title}
        message={message}
      />
      {children}
    </Screen>
  );
}
