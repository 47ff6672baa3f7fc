import { createContext, use, useLayoutEffect, useState } from 'react';
import FormSheet from '../../../components/FormSheet';

const Typing = createContext();

/** Tells the `WritingSheet` around a form whether closing it would lose something typed. */
export function useKeepTyped(hasTyped) {
  const setHasTyped = use(Typing);
  // Before the next key or tap can close the sheet.
  useLayoutEffect(() => {
    setHasTyped(hasTyped);
    return () => setHasTyped(false);
  }, [hasTyped, setHasTyped]);
}

/** A sheet whose steps replace one another, since iOS cannot swap one modal for another at once. */
export default function WritingSheet({ children, ...sheet }) {
  const [hasTyped, setHasTyped] = useState(false);
  return (
    <FormSheet {...sheet} isDirty={hasTyped}>
      <Typing value={setHasTyped}>{children}</Typing>
    </FormSheet>
  );
}
