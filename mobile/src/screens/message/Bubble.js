import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Tappable from '../../components/Tappable';
import { selectMessages } from '../../redux/messages';
import { radius, space } from '../../theme/tokens';
import { BubbleContext, palettes } from './bubbleContext';
import Content, { Referral } from './Content';
import { asQuote } from '../../../../rules/messages.js';
import LinkedText from './LinkedText';
import Attachment from './media/Attachment';
import { PICTURE_WIDTH } from './media/Picture';
import Quote from './Quote';
import Remark from './Remark';

const INSET = 4;

/** What a queued message will hold once the server has stored it. */
function contentOf({ content, template, askPhone }) {
  if (template) return { type: 'template', name: template.name };
  return askPhone ? { type: 'phoneRequest' } : content;
}

/** What a message answers. It leads to that message when that is loaded. */
function Answered({ message, customerName, onLongPress, onJump }) {
  const quoteId = message.quote?.id ?? message.quoteId;
  const quoted = useSelector((state) =>
    selectMessages(state, message.conversationId).find(({ id }) => id === quoteId),
  );
  const quote = message.quote ?? (quoted && asQuote(quoted));
  const Frame = quoted ? Tappable : View;
  const jump = quoted && { onPress: () => onJump(quoteId), onLongPress };

  return quote ? (
    <Frame {...jump} style={styles.quote}>
      <Quote quote={quote} customerName={customerName} />
    </Frame>
  ) : null;
}

function Deleted() {
  const { t } = useTranslation();
  return <Remark icon={Ban} text={t('message.deleted')} />;
}

function Parts({ message, customerName, palette, onLongPress, onJump }) {
  const { text, attachments, referral, quote, quoteId } = message;
  const content = contentOf(message);

  if (message.deletedAt) return <Deleted />;
  return (
    <>
      {referral ? <Referral referral={referral} /> : null}
      {quote || quoteId ? <Answered {...{ message, customerName, onLongPress, onJump }} /> : null}
      {attachments.map((attachment, at) => (
        // The list reuses rows, and a picture's or player's state must not pass to another message.
        <Attachment key={`${message.clientId ?? message.id}.${at}`} attachment={attachment} />
      ))}
      {content ? <Content content={content} /> : null}
      {text ? (
        <LinkedText
          text={text}
          variant="message"
          color={palette.color}
          linkColor={palette.strong}
          onLongPress={onLongPress}
          style={styles.text}
        />
      ) : null}
    </>
  );
}

/** Everything that a message holds, on its side's colour. */
export default function Bubble({ message, customerName, startsRun, onLongPress, onJump }) {
  const { direction, attachments, text, quote, deletedAt } = message;
  const palette = palettes[direction];
  const [{ type, state } = {}] = deletedAt ? [] : attachments;
  const isBare = type === 'sticker' && state === 'ready' && !text && !quote;

  return (
    <BubbleContext value={{ message, palette, onLongPress }}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={onLongPress}
        style={[
          styles.bubble,
          styles[direction],
          !startsRun && joins[direction],
          !isBare && { backgroundColor: palette.fill },
          type === 'photo' && styles.asWideAsPicture,
        ]}
      >
        <Parts {...{ message, customerName, palette, onLongPress, onJump }} />
      </Pressable>
    </BubbleContext>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    maxWidth: 480,
    gap: 2,
    padding: INSET,
    borderRadius: radius.bubble,
    cursor: 'auto',
  },
  in: { borderBottomLeftRadius: radius.tail },
  out: { borderBottomRightRadius: radius.tail },
  asWideAsPicture: { maxWidth: PICTURE_WIDTH + 2 * INSET },
  quote: { margin: space.xs, marginBottom: 0 },
  text: { paddingHorizontal: space.md, paddingVertical: 5 },
});

const joins = StyleSheet.create({
  in: { borderTopLeftRadius: radius.tail },
  out: { borderTopRightRadius: radius.tail },
});
