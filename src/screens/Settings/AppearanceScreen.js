import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Footnote,
  Screen,
  ScreenHeader,
  Text,
  Touchable,
} from '../../components/common';
import { ThemePreview } from '../../components/settings/ThemePreview';
import { useSetting } from '../../hooks/useAppStores';
import { createStyleHook } from '../../theme';
import { useSettingsUpdate } from './useSettingsUpdate';

const APPEARANCES = ['system', 'light', 'dark'];

export function AppearanceScreen() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const selectedAppearance = useSetting('appearance');
  const updateSettings = useSettingsUpdate();

  return (
    <Screen>
      <ScreenHeader title={t('appearance.title')} />
      <View
        role="radiogroup"
        aria-label={t('appearance.title')}
        style={styles.options}
      >
        {APPEARANCES.map(appearance => {
          const isSelected = appearance === selectedAppearance;
          return (
            <Touchable
              key={appearance}
              role="radio"
              aria-checked={isSelected}
              onPress={() => updateSettings({ appearance })}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={styles.preview}>
                <ThemePreview appearance={appearance} />
              </View>
              <View style={styles.texts}>
                <Text
                  variant="title"
                  color={isSelected ? 'accentStrong' : 'text'}
                >
                  {t(`appearance.${appearance}.title`)}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {t(`appearance.${appearance}.message`)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Footnote>{t('appearance.footnote')}</Footnote>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  options: { gap: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedOption: { borderColor: colors.accent },
  preview: {
    overflow: 'hidden',
    borderRadius: radii.icon,
    borderWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
}));
