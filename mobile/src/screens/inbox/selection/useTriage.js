import { useCallback, useState } from 'react';
import { BulkSheet, RefusedSheet } from './BulkSheets';
import { useBulkChanges } from './useBulkChanges';
import { useSelection } from './useSelection';

/** Acting on rows of the list: `act(action, chats)` for a selection or a swipe. Render `sheets`. */
export function useTriage() {
  const selection = useSelection();
  const { apply, isBusy, report, dismissReport } = useBulkChanges();
  const [asking, setAsking] = useState(null);
  const { select } = selection;

  const finish = useCallback(
    async (action, chats, value) => {
      setAsking(null);
      await apply(action, chats, value);
      select(null);
    },
    [apply, select],
  );
  const act = useCallback(
    (action, chats) => (action === 'close' ? finish(action, chats) : setAsking({ action, chats })),
    [finish],
  );

  const sheets = asking ? (
    <BulkSheet
      {...asking}
      onChoose={(value) => finish(asking.action, asking.chats, value)}
      onClose={() => setAsking(null)}
    />
  ) : (
    report && <RefusedSheet report={report} onClose={dismissReport} />
  );
  return { ...selection, act, isBusy, sheets };
}
