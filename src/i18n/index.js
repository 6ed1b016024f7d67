// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en';
import es from './locales/es';

const DEFAULT_LANGUAGE = 'en';

export const resources = { en, es };
export const SUPPORTED_LANGUAGES = Object.keys(resources);

/** Returns the language of `locale` if the app has it, otherwise English. */
export const getSupportedLanguage = locale => {
  const [language] = locale.split('-');
  return SUPPORTED_LANGUAGES.includes(language) ? language : DEFAULT_LANGUAGE;
};

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
});

export default i18n;
