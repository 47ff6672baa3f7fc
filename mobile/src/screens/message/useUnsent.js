import { useDispatch } from 'react-redux';
import { useToastOnError } from '../../hooks/useToastOnError';
import { returnToDraft } from '../../redux/drafts';
import { useDiscardMessageMutation } from '../../redux/endpoints/failedReplies';
import { useRetryMessageMutation } from '../../redux/endpoints/messages';
import { quoteChosen } from '../../redux/quoting';
import { queuedMessageDiscarded, queuedMessageResent } from '../../redux/sendQueue';

/** Only words can go back into the composer: a whole text, or a caption whose file has gone. */
const isEditable = ({ kind, text, attachments, content, template, askPhone, sentPart }) =>
  kind === 'message' &&
  Boolean(text) &&
  !(content || template || askPhone) &&
  (attachments.length === 0 || sentPart === 'file');

/** What can be done with a reply that has not gone, be it on this device or on the server. */
export function useUnsent(message) {
  const { id, clientId, conversationId, queued, text, quote } = message;
  const dispatch = useDispatch();
  const toastOnError = useToastOnError();
  const [retryStored, { isLoading: isRetrying }] = useRetryMessageMutation();
  const [discardStored] = useDiscardMessageMutation();

  const retry = () =>
    queued ? dispatch(queuedMessageResent({ clientId })) : toastOnError(retryStored(id));

  async function discard() {
    if (queued) return dispatch(queuedMessageDiscarded(clientId));
    const discarding = discardStored(id);
    toastOnError(discarding);
    return discarding;
  }

  async function edit() {
    const answer = await discard();
    // A colleague has just sent it again. After any other failure it may be gone, so keep the words.
    if (!queued && answer.error?.status === 409) return;
    dispatch(returnToDraft(conversationId, text));
    if (quote) dispatch(quoteChosen({ conversationId, quote }));
  }

  return { retry, isRetrying, discard, edit: isEditable(message) ? edit : null };
}
