import { useSelector } from 'react-redux';
import { useAgent } from '../../hooks/useAgent';
import { useTexts } from '../../i18n/texts';
import { selectMe } from '../../redux/session';
import { selectShortName } from './RowAssignee';

/** Who wrote a row's newest message, in a word; null for the customer, whose name heads the row. */
export function useLastWriter({ lastSenderType, lastSentBy }) {
  const { t } = useTexts();
  const agent = useAgent(lastSentBy);
  const isMine = useSelector((state) => lastSentBy === selectMe(state)?.id);
  const name = useSelector((state) => selectShortName(state, agent));
  if (!lastSenderType || lastSenderType === 'customer') return null;
  if (isMine) return t('inbox.writers.me');
  return name ?? t(`inbox.writers.${lastSenderType}`);
}
