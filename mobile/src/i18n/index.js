import './pluralRules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import { setPageLanguage } from './pageLanguage';
import { vietnamese } from './vietnamese';

const LANGUAGES = ['en', 'vi'];
const LONGEST_WAIT_MS = 3000;

export const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';

i18next.on('languageChanged', setPageLanguage);
i18next.on('languageChanged', (language) => language === 'vi' && vietnamese.load());
i18next.use(initReactI18next).init({
  resources: { en: { translation: { ...en } } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React never treats text as markup.
  interpolation: { escapeValue: false },
});

function addVietnamese() {
  const { code } = vietnamese.get();
  if (!code) return;
  i18next.addResourceBundle('vi', 'translation', { ...code }, true, true);
  // Whatever has been drawn meanwhile is in English.
  if (i18next.language === 'vi') i18next.changeLanguage('vi');
}
addVietnamese();
vietnamese.subscribe(addVietnamese);

/** Resolves once the agent's language can be shown, or English must stand in until it can. */
export const textsLoaded = () =>
  new Promise((resolve) => {
    if (i18next.language !== 'vi') return resolve();
    vietnamese.load().then(resolve);
    setTimeout(resolve, LONGEST_WAIT_MS);
  });

/** An error from the server or a rule, in the agent's language where we know its code. */
export const errorMessage = (t, error) =>
  t([`errors.${error.code}`, `deviceErrors.${error.code}`], {
    replace: error,
    context: error.context,
    defaultValue: error.message,
  });
