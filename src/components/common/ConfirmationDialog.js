import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { Button } from './Button';
import { IconSquare } from './IconSquare';
import { ModalPanel } from './ModalPanel';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

/** Opened with `useOverlay().confirmAction`. */
export function ConfirmationDialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
}) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const { isLargeText } = useTheme();
  const tone = isDestructive ? 'danger' : 'accent';
  return (
    <Overlay position="center" onDismiss={() => onClose(false)}>
      <ModalPanel
        role="alertdialog"
        aria-label={title}
        style={styles.panel}
        contentStyle={styles.content}
        footer={
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onClose(true)}
            />
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="plain"
              onPress={() => onClose(false)}
            />
          </View>
        }
      >
        {!isLargeText && (
          <IconSquare icon={icon ?? TONE_ICONS[tone]} tone={tone} size={52} />
        )}
        <Text
          role="heading"
          variant="heading"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </ModalPanel>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  panel: { maxWidth: 340 },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
  },
  title: { marginTop: spacing.xs },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
}));
