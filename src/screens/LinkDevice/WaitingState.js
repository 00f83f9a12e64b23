import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card, EmptyState, OfflineBanner } from '../../components/common';
import {
  TransferProgress,
  isLongTransfer,
} from '../../components/sync/TransferProgress';
import { createStyleHook, useTheme } from '../../theme';

/** A step of linking that needs no input. Other props go to `EmptyState`. */
export function WaitingState({ progress = null, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('link');
  return (
    <>
      <OfflineBanner message={t('join.offline')} />
      <EmptyState {...props}>
        {isLongTransfer(progress) ? (
          <Card style={styles.progress}>
            <TransferProgress
              progress={progress}
              label={t('join.encrypting')}
            />
          </Card>
        ) : (
          <ActivityIndicator color={colors.accent} style={styles.spinner} />
        )}
      </EmptyState>
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  spinner: { marginTop: spacing.sm },
  progress: { width: '100%', maxWidth: 300, marginTop: spacing.sm },
}));
