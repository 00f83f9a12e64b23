import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Appearance,
  StatusBar,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import { useSetting } from '../hooks/useAppStores';
import { ThemeContext, createTheme } from '../theme';

export function ThemeProvider({ children }) {
  const appearance = useSetting('appearance');
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const { fontScale } = useWindowDimensions();
  const { language } = useTranslation().i18n;

  // System views, such as the share sheet, follow the app's choice too.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  const theme = useMemo(
    () => createTheme({ colorScheme, language, fontScale }),
    [colorScheme, language, fontScale],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
