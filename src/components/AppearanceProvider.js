import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEMES } from '../constants/themes';
import { createI18n, resolveLanguage } from '../i18n';

/** Provides the language and the theme that `settings` select. */
export function AppearanceProvider({ settings, children }) {
  const language = resolveLanguage(settings.locale, useLocales());
  const i18n = useMemo(() => createI18n(language), [language]);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[settings.theme === 'system' ? systemThemeName : settings.theme];

  // Native pickers and the keyboard follow this. React Native for Web lacks the method.
  useEffect(() => {
    Appearance.setColorScheme?.(settings.theme === 'system' ? 'unspecified' : settings.theme);
  }, [settings.theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </I18nextProvider>
  );
}
