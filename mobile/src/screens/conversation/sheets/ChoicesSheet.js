import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Sheet from '../../../components/Sheet';
import { useToastOnError } from '../../../hooks/useToastOnError';
import { useTexts } from '../../../i18n/texts';
import { useUpdateConversationMutation } from '../../../redux/endpoints/conversations';
import { currentSeenSeq } from '../../../redux/seen';
import FindInChat from '../../search/FindInChat';
import { useClosing } from '../useClosing';
import LabelChoices from './LabelChoices';
import MoreChoices from './MoreChoices';
import SnoozeChoices from './SnoozeChoices';
import StatusChoices from './StatusChoices';

const STEPS = {
  find: { title: 'search.find', Choices: FindInChat },
  status: { title: 'status.title', Choices: StatusChoices },
  snooze: { title: 'snooze.title', Choices: SnoozeChoices },
  labels: { title: 'labels.title', Choices: LabelChoices },
  more: { title: 'conversation.more', Choices: MoreChoices },
};

/** One sheet for steps that lead to each other, since iOS cannot swap one modal for another. */
export default function ChoicesSheet({ step, ...props }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const toastOnError = useToastOnError();
  const [update] = useUpdateConversationMutation();
  const { close } = useClosing();
  const { conversation, onClose } = props;
  const { title, Choices } = STEPS[step];
  // The sheet covers the newest messages, so what arrives behind it has not been seen.
  const [seenSeq] = useState(() => dispatch(currentSeenSeq(conversation.id)));

  // A refusal is told over the chat, where its cause shows.
  function change(changes) {
    if (changes.status === 'closed' && conversation.status !== 'closed') close(seenSeq);
    else toastOnError(update({ id: conversation.id, seenSeq, ...changes }));
    onClose();
  }

  return (
    <Sheet title={t(title)} onClose={onClose}>
      <Choices {...props} onChange={change} />
    </Sheet>
  );
}
