import './pluralRules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import { setPageLanguage } from './pageLanguage';
import * as vi from './vi';

export const languages = { en: { ...en }, vi: { ...vi } };

export const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => languageCode in languages)?.languageCode ?? 'en';

i18next.on('languageChanged', setPageLanguage);
i18next.use(initReactI18next).init({
  resources: { en: { translation: languages.en }, vi: { translation: languages.vi } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React never treats text as markup.
  interpolation: { escapeValue: false },
});

/** An error from the server or a rule, in the agent's language where we know its code. */
export const errorMessage = (t, error) =>
  t([`errors.${error.code}`, `deviceErrors.${error.code}`], {
    replace: error,
    context: error.context,
    defaultValue: error.message,
  });
