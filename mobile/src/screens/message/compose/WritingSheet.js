import { createContext, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Question from '../../../components/Question';
import Sheet from '../../../components/Sheet';

const Typing = createContext();

/** Tells the `WritingSheet` around a form whether closing it would lose something typed. */
export function useKeepTyped(hasTyped) {
  const setHasTyped = use(Typing);
  useEffect(() => {
    setHasTyped(hasTyped);
    return () => setHasTyped(false);
  }, [hasTyped, setHasTyped]);
}

/** A sheet whose steps replace one another, since iOS cannot swap one modal for another at once. */
export default function WritingSheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const [hasTyped, setHasTyped] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Sheet title={title} onClose={hasTyped ? () => setIsAsking(true) : onClose}>
      <Typing value={setHasTyped}>{children}</Typing>
      {isAsking ? (
        <Question
          danger
          title={t('attach.discardQuestion')}
          confirmLabel={t('message.discard')}
          cancelLabel={t('attach.keepWriting')}
          onConfirm={onClose}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
    </Sheet>
  );
}
