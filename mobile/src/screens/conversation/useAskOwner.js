import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isColleaguesChat } from '../../../../rules/conversations.js';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useAgent } from '../../hooks/useAgent';
import { useTexts } from '../../i18n/texts';
import { selectMe } from '../../redux/session';

/**
 * Asks before the first reply in a colleague's chat. Run anything that goes to the customer
 * through `ask(send)`, and render `question`.
 */
export function useAskOwner(conversation) {
  const { t } = useTexts();
  const me = useSelector(selectMe);
  const name = useAgent(conversation.assigneeId)?.displayName ?? t('history.colleague');
  const [agreedOwnerId, setAgreedOwnerId] = useState(null);
  const [waiting, setWaiting] = useState(null);

  function ask(send) {
    const isNew = conversation.assigneeId !== agreedOwnerId;
    if (isNew && isColleaguesChat(me, conversation)) setWaiting({ send });
    else send();
  }

  function agree() {
    setAgreedOwnerId(conversation.assigneeId);
    setWaiting(null);
    waiting.send();
  }

  const question = waiting && (
    <ConfirmDialog
      title={t('composer.colleaguesChat', { name })}
      text={t('composer.ownerStays', { name })}
      confirmLabel={t('composer.sendReply')}
      onConfirm={agree}
      onCancel={() => setWaiting(null)}
    />
  );
  return { ask, question };
}
