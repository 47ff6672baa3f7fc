import { useState } from 'react';
import { looksLikeShortcut } from '../../../../rules/savedReplies.js';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useTexts } from '../../i18n/texts';

/** Asks before a mistyped shortcut goes to the customer. Send through `ask(text, send)`, and render `question`. */
export function useAskShortcut() {
  const { t } = useTexts();
  const [waiting, setWaiting] = useState(null);
  const ask = (text, send) => (looksLikeShortcut(text) ? setWaiting({ text, send }) : send());

  function agree() {
    setWaiting(null);
    waiting.send();
  }

  const question = waiting && (
    <ConfirmDialog
      title={t('composer.shortcutQuestion', { text: waiting.text.trim().split(/\s/)[0] })}
      text={t('composer.shortcutText')}
      confirmLabel={t('composer.sendAsTyped')}
      cancelLabel={t('editor.keepEditing')}
      onConfirm={agree}
      onCancel={() => setWaiting(null)}
    />
  );
  return { ask, question };
}
