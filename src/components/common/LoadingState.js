import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { Text } from './Text';

export function LoadingState({ message }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('common');
  return (
    <View
      accessible
      aria-busy
      aria-label={message ?? t('loading')}
      style={styles.container}
    >
      <ActivityIndicator color={colors.accent} size="large" />
      {message && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
}));
