import '../../src/i18n';
import i18next from 'i18next';
import en from './en';
import vi from './vi';

/** The console's own texts, which join the app's. */
export const consoleTexts = { en, vi };

for (const [language, texts] of Object.entries(consoleTexts))
  i18next.addResourceBundle(language, 'translation', texts, true);
