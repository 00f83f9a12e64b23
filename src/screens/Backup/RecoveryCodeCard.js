import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Section, Text } from '../../components/common';
import { useOverlay } from '../../context/OverlayContext';
import { useAdapters } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import {
  formatRecoveryCode,
  splitRecoveryCode,
} from '../../services/backup/recoveryCode';
import { createStyleHook } from '../../theme';

export function RecoveryCodeCard({ code, isNew }) {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const { clipboard } = useAdapters();
  const { showToast } = useOverlay();
  const copying = useActionMutation({
    mutationFn: () => clipboard.copyText(formatRecoveryCode(code)),
    onSuccess: () => showToast(t('code.copied')),
  });
  return (
    <Section title={t('code.label')}>
      <Card style={styles.card}>
        <View style={styles.groups}>
          {splitRecoveryCode(code).map((group, index) => (
            <View key={index} style={styles.group}>
              {/* Spaces make VoiceOver spell the group. */}
              <Text
                variant="title"
                aria-label={[...group].join(' ')}
                style={styles.characters}
              >
                {group}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          {t(isNew ? 'code.newHint' : 'code.sameHint')}
        </Text>
        <Button
          variant="secondary"
          icon={Copy}
          label={t('code.copy')}
          onPress={copying.mutate}
        />
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook(
  ({ colors, isLargeText, radii, spacing }) => ({
    card: { gap: spacing.md },
    groups: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    group: {
      flexGrow: 1,
      flexBasis: isLargeText ? '45%' : '30%',
      alignItems: 'center',
      paddingVertical: 10,
      borderRadius: radii.icon,
      backgroundColor: colors.background,
    },
    characters: { letterSpacing: 0.5 },
  }),
);
