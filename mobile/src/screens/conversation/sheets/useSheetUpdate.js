import { useToastOnError } from '../../../hooks/useToastOnError';
import { useUpdateConversationMutation } from '../../../redux/endpoints/conversations';

/** Closes a sheet and makes its change. A refusal is told over the chat, where its cause shows. */
export function useSheetUpdate({ conversation: { id }, seenSeq, onClose }) {
  const toastOnError = useToastOnError();
  const [update] = useUpdateConversationMutation();

  return (changes) => {
    toastOnError(update({ id, seenSeq, ...changes }));
    onClose();
  };
}
