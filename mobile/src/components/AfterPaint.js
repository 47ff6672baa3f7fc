import { createContext, use } from 'react';
import { useHasPainted } from '../hooks/useHasPainted';

const HasPaintedContext = createContext(true);

/** Holds back every `AfterPaint` within it until the rest has filled the screen. */
export function AfterPaintProvider({ children }) {
  return <HasPaintedContext value={useHasPainted()}>{children}</HasPaintedContext>;
}

/** For what shows nothing at first, and so need not delay the first frame. */
export default function AfterPaint({ children }) {
  return use(HasPaintedContext) ? children : null;
}
