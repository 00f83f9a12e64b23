import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyleHook } from '../../theme';
import { EmptyState, ProgressBar, Screen, Text } from '../common';

/** The screen of a running `task` of `useTask`. */
export function TaskProgress({ icon, title, task }) {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const navigation = useNavigation();

  // Leaving cancels the task, and a swipe anywhere on the screen can leave.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <Screen>
      <EmptyState
        icon={icon}
        title={title}
        message={t('progress.keepOpen')}
        action={{
          label: t('common:cancel'),
          variant: 'secondary',
          onPress: task.cancel,
        }}
      >
        <ProgressBar
          progress={task.progress}
          label={title}
          style={styles.bar}
        />
        <Text variant="captionStrong" color="textSecondary" aria-hidden>
          {t('progress.percent', { percent: Math.round(task.progress * 100) })}
        </Text>
      </EmptyState>
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  bar: { width: '100%', maxWidth: 300, marginTop: spacing.lg },
}));
