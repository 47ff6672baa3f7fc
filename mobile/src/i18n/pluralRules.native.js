// Hermes has no Intl.PluralRules, and i18next would then count in every language as in English.
import 'intl-pluralrules';
