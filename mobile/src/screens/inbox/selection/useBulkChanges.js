import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { errorMessage } from '../../../i18n';
import { useTexts } from '../../../i18n/texts';
import { toastShown, undoOffered } from '../../../redux/toast';
import { callForEach, callToRestore } from '../../../redux/triage';

/** For each action: its endpoint, and its call on a chat as the agent saw it when they chose it. */
const ACTIONS = {
  close: { callOn: ({ lastSeq }) => ({ status: 'closed', seenSeq: lastSeq }), canUndo: true },
  snooze: { callOn: ({ lastSeq }, changes) => ({ ...changes, seenSeq: lastSeq }), canUndo: true },
  assign: { callOn: (chat, assigneeId) => ({ assigneeId, seenAssigneeId: chat.assigneeId }) },
  label: { endpoint: 'setLabel', callOn: (_chat, labelling) => labelling },
};

/** `apply(action, chats, value)` changes each chat. `report` names those refused, and why. */
export function useBulkChanges() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const [report, setReport] = useState(null);

  const apply = useCallback(
    async (action, chats, value) => {
      const { endpoint = 'updateConversation', callOn, canUndo } = ACTIONS[action];
      const calls = chats.map((chat) => ({ id: chat.id, ...callOn(chat, value) }));
      setIsBusy(true);
      const refusals = await dispatch(callForEach(endpoint, calls));
      setIsBusy(false);

      const errorOf = ({ id }) => refusals.find((refusal) => refusal.id === id)?.error;
      const [done, refused] = [chats.filter((chat) => !errorOf(chat)), chats.filter(errorOf)];
      const reasons = refused.map((chat) => ({ chat, reason: errorMessage(t, errorOf(chat)) }));
      const text = t(`selection.done.${action}`, { count: done.length });
      if (refused.length > 0) setReport({ text, reasons });
      if (done.length > 0)
        dispatch(
          canUndo ? undoOffered({ text, calls: done.map(callToRestore) }) : toastShown(text),
        );
    },
    [dispatch, t],
  );

  return { apply, isBusy, report, dismissReport: () => setReport(null) };
}
