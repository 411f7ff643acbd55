import { createInstance } from 'i18next';
import { en } from './en';
import { ja } from './ja';

const RESOURCES = { en: { translation: en }, ja: { translation: ja } };

/** Resolves the `locale` setting to `en` or `ja`. `deviceLocales` is in order of preference. */
export function resolveLanguage(locale, deviceLocales) {
  if (locale !== 'system') return locale;
  return deviceLocales.find(({ languageCode }) => languageCode in RESOURCES)?.languageCode ?? 'en';
}

// Hermes has no Intl.PluralRules, and i18next then applies English plural rules to every language.
// Each counted text therefore defines `_one` and `_other` in Japanese too.
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: RESOURCES,
    initAsync: false,
    // Text is escaped where it is output.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
