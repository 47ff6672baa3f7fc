import Copy from 'lucide-react-native/icons/copy';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useDispatch } from 'react-redux';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { useCopy } from '../../hooks/useCopy';
import { dateAndTime } from '../../i18n/dates';
import { quoteChosen } from '../../redux/quoting';
import MessageOrderActions from '../orders/MessageOrderActions';
import { asQuote } from '../../../../rules/messages.js';
import { useTexts } from '../../i18n/texts';
import { useUnsent } from './useUnsent';

const isUnsent = ({ state }) => state === 'sending' || state === 'failed';

// Only what the platform holds can be quoted there.
const canQuote = ({ state }) => state === 'received' || state === 'sent';

function wordsOf({ text, content }) {
  const people = content?.cards?.flatMap(({ name, phones }) => [name, ...phones]) ?? [];
  const place = content?.type === 'location' && [
    content.name,
    content.address || `${content.latitude}, ${content.longitude}`,
  ];
  return [text, content?.url, ...people, ...(place || [])].filter(Boolean).join('\n');
}

export const hasActions = (message) =>
  !message.deletedAt && (canQuote(message) || isUnsent(message) || wordsOf(message) !== '');

export default function MessageActions({ message, onClose }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const unsent = useUnsent(message);
  const copyText = useCopy();
  const words = wordsOf(message);

  function quote() {
    dispatch(quoteChosen({ conversationId: message.conversationId, quote: asQuote(message) }));
    onClose();
  }

  async function copy() {
    await copyText(words);
    onClose();
  }

  function discard() {
    unsent.discard();
    onClose();
  }

  return (
    <Sheet title={dateAndTime(message.createdAt)} onClose={onClose}>
      {canQuote(message) ? <Row icon={Reply} label={t('message.quote')} onPress={quote} /> : null}
      {words ? <Row icon={Copy} label={t('message.copy')} onPress={copy} /> : null}
      <MessageOrderActions message={message} onClose={onClose} />
      {isUnsent(message) ? (
        <Row danger icon={Trash} label={t('message.discard')} onPress={discard} />
      ) : null}
    </Sheet>
  );
}
