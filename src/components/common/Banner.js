import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, TONES, createStyleHook, useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';

/** A notice within a screen. `action` is `{label, onPress}`. */
export function Banner({
  tone = 'warning',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  onDismiss,
  isAnnounced = tone === 'danger',
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('common');
  const { foreground, background } = TONES[tone];
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join(' '));
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <View style={styles.icon}>
        <Icon icon={icon} color={foreground} size={18} />
      </View>
      <View style={styles.content}>
        {title && (
          <Text variant="captionStrong" color={foreground}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text
              variant="captionStrong"
              color={foreground}
              style={styles.link}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('dismiss')}
          color={foreground}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing, typography }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  icon: { height: typography.caption.lineHeight, justifyContent: 'center' },
  content: { flex: 1, gap: 2 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingVertical: spacing.md,
  },
  link: { textDecorationLine: 'underline' },
  dismiss: { margin: -spacing.md, marginLeft: -spacing.sm },
}));
