import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Screen } from '../common';

/** The screen of a finished task, with its details as `children`. */
export function TaskResult({ title, message, onDone, children }) {
  const { t } = useTranslation('common');
  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label={t('done')} onPress={onDone} />}
    >
      <View>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={title}
          message={message}
        />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
