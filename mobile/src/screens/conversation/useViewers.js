import { shallowEqual, useSelector } from 'react-redux';
import { useAgent } from '../../hooks/useAgent';
import { useTexts } from '../../i18n/texts';
import { selectViewers } from '../../redux/presence';

/** Which colleagues are in a chat, as `{text, typing}`; null when none is. */
export function useViewers(conversationId) {
  const { t } = useTexts();
  const { agentId, count, typing } = useSelector(
    (state) => selectViewers(state, conversationId),
    shallowEqual,
  );
  const name = useAgent(agentId)?.displayName;
  if (!name) return null;
  const key = `presence.${typing ? 'typing' : 'viewing'}${count > 1 ? 'WithOthers' : ''}`;
  return { text: t(key, { name, others: count - 1 }), typing };
}
