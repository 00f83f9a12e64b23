import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { BackButton, CloseButton } from '../components/common';

/** Route options of a screen that opens as a sheet with a close button. */
export const SHEET_OPTIONS = {
  presentation: 'modal',
  headerLeft: () => <CloseButton />,
};

export function createScreenOptions({ colors, typography }) {
  const { fontFamily, fontSize, fontWeight = 'normal' } = typography.barTitle;
  return {
    title: '',
    headerTitleAlign: 'center',
    headerTitleAllowFontScaling: false,
    headerTitleStyle: { fontFamily, fontSize, fontWeight, color: colors.text },
    headerTintColor: colors.accentStrong,
    headerLeft: ({ canGoBack }) => (canGoBack ? <BackButton /> : null),
  };
}

export function createNavigationTheme({ colorScheme, colors }) {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      primary: colors.accentStrong,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
