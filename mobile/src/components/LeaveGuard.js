import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useUnloadQuestion } from '../hooks/useUnloadQuestion';
import { useTexts } from '../i18n/texts';
import ConfirmDialog from './ConfirmDialog';

export function DiscardQuestion(props) {
  const { t } = useTexts();
  return (
    <ConfirmDialog
      danger
      title={t('editor.discardTitle')}
      text={t('editor.discardText')}
      confirmLabel={t('editor.discard')}
      cancelLabel={t('editor.keepEditing')}
      {...props}
    />
  );
}

/**
 * Asks before the screen is left, `when` it holds something typed, but not about an action that
 * `isHandled` elsewhere. `wording` replaces `DiscardQuestion`'s.
 */
export default function LeaveGuard({ when, isHandled, ...wording }) {
  const navigation = useNavigation();
  const [askedAction, setAskedAction] = useState(null);
  usePreventRemove(when, ({ data }) => isHandled?.(data.action) || setAskedAction(data.action));
  useUnloadQuestion(when);

  return askedAction ? (
    <DiscardQuestion
      {...wording}
      onConfirm={() => {
        setAskedAction(null);
        navigation.dispatch(askedAction);
      }}
      onCancel={() => setAskedAction(null)}
    />
  ) : null;
}
