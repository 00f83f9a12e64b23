import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { ProgressBar, Text } from '../common';

/** A smaller transfer ends before a bar could be read. */
const MIN_SHOWN_COUNT = 100;

export const isLongTransfer = progress =>
  progress !== null && progress.totalCount >= MIN_SHOWN_COUNT;

/** `progress` is `{direction, completedCount, totalCount}`. */
export function TransferProgress({ progress, label, style }) {
  const styles = useStyles();
  const { t } = useTranslation('sync');
  const { direction, completedCount, totalCount } = progress;
  const title = label ?? t(`progress.${direction}`);
  return (
    <View style={[styles.container, style]}>
      <View style={styles.labels}>
        <Text variant="captionStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('progress.count', { completedCount, totalCount })}
        </Text>
      </View>
      <ProgressBar label={title} progress={completedCount / totalCount} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  container: { alignSelf: 'stretch', gap: spacing.sm },
  title: { flexShrink: 1 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
