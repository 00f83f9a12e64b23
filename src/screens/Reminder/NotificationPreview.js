import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Logo, Text } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { createStyleHook } from '../../theme';

/** Shows the reminder as the iPhone's Lock Screen will at `time`. */
export function NotificationPreview({ time, isEnabled }) {
  const styles = useStyles();
  const { t } = useTranslation('reminder');
  const { formatClockTime } = useFormatter();
  return (
    <View accessible style={[styles.backdrop, isEnabled && styles.enabled]}>
      <Text
        variant="hero"
        align="center"
        color={isEnabled ? 'accentStrong' : 'textSecondary'}
      >
        {formatClockTime(time)}
      </Text>
      <Card style={styles.notification}>
        <Logo size={38} />
        <View style={styles.texts}>
          <Text variant="label">{t('notification.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('notification.body')}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  backdrop: {
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.xxl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  enabled: { backgroundColor: colors.accentTint },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
}));
