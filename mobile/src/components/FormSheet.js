import { useState } from 'react';
import LeaveGuard, { DiscardQuestion } from './LeaveGuard';
import Sheet from './Sheet';

/** A sheet that asks before closing on what was typed in it. */
export default function FormSheet({ isDirty, onClose, children, ...sheet }) {
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Sheet {...sheet} onClose={isDirty ? () => setIsAsking(true) : onClose}>
      {children}
      <LeaveGuard when={isDirty} />
      {isAsking ? (
        <DiscardQuestion text={null} onConfirm={onClose} onCancel={() => setIsAsking(false)} />
      ) : null}
    </Sheet>
  );
}
