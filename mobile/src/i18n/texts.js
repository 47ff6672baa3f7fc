import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const TextsContext = createContext(null);

/** A text with nothing to fill in is looked up once for each language. */
function remembering(t) {
  const known = new Map();
  return (key, values) => {
    if (values || typeof key !== 'string') return t(key, values);
    if (!known.has(key)) known.set(key, t(key));
    return known.get(key);
  };
}

/** Calls `useTranslation` once for all, since each use of it copies the whole of i18next's instance. */
export function TextsProvider({ children }) {
  const { t, i18n } = useTranslation();
  const texts = useMemo(() => ({ t: remembering(t), i18n }), [t, i18n]);
  return <TextsContext value={texts}>{children}</TextsContext>;
}

/** `{t, i18n}` in the agent's language. */
export const useTexts = () => use(TextsContext);
