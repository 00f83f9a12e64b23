import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSyncState } from '../../hooks/useSync';
import { createStyleHook } from '../../theme';
import { Card, EmptyState } from '../common';
import { SyncChip } from '../sync/SyncChip';
import { TransferProgress, isLongTransfer } from '../sync/TransferProgress';

export function LinkedState({ message }) {
  const styles = useStyles();
  const { t } = useTranslation('link');
  const navigation = useNavigation();
  const { progress } = useSyncState();
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('linked.title')}
      message={message}
      action={{
        label: t('linked.openJournals'),
        onPress: () => navigation.popTo('Journals'),
      }}
    >
      <View style={styles.status}>
        {isLongTransfer(progress) ? (
          <Card style={styles.card}>
            <TransferProgress progress={progress} />
          </Card>
        ) : (
          <SyncChip />
        )}
      </View>
    </EmptyState>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  status: {
    width: '100%',
    maxWidth: 300,
    alignItems: 'center',
    marginTop: spacing.sm,
  },
  card: { alignSelf: 'stretch' },
}));
