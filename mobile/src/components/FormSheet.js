import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LeaveGuard from './LeaveGuard';
import ConfirmDialog from './ConfirmDialog';
import Sheet from './Sheet';

/** A sheet that asks before closing on what was typed in it. */
export default function FormSheet({ isDirty, onClose, children, ...sheet }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Sheet {...sheet} onClose={isDirty ? () => setIsAsking(true) : onClose}>
      {children}
      <LeaveGuard when={isDirty} />
      {isAsking ? (
        <ConfirmDialog
          danger
          title={t('editor.discardTitle')}
          confirmLabel={t('editor.discard')}
          cancelLabel={t('editor.keepEditing')}
          onConfirm={onClose}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
    </Sheet>
  );
}
