import Ban from 'lucide-react-native/icons/ban';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { radius, space } from '../../theme/tokens';
import { filesOf } from './albums';
import Answered from './Answered';
import { BubbleContext, palettes } from './bubbleContext';
import Content, { Referral } from './Content';
import LinkedText from './LinkedText';
import Attachment from './media/Attachment';
import PhotoGrid from './media/PhotoGrid';
import { PICTURE_WIDTH } from './media/Picture';
import Remark from './Remark';

const INSET = 4;

/** What a queued message will hold once the server has stored it. */
function contentOf({ content, template, askPhone }) {
  if (template) return { type: 'template', name: template.name };
  return askPhone ? { type: 'phoneRequest' } : content;
}

function Deleted() {
  const { t } = useTexts();
  return <Remark icon={Ban} text={t('message.deleted')} />;
}

function Files({ messages, onActOn }) {
  const files = filesOf(messages);
  const isPhoto = ({ attachment: { type, state } }) => type === 'photo' && state !== 'failed';
  if (files.length > 1 && files.every(isPhoto))
    return <PhotoGrid photos={files} onActOn={onActOn} />;
  // The list reuses rows, and a picture's state must not pass to another message.
  return files.map(({ key, attachment }) => (
    <Attachment key={key} fileKey={key} attachment={attachment} />
  ));
}

function Parts({ message, album, customerName, palette, onLongPress, onActOn }) {
  const { text, referral, quote, quoteId } = message;
  const content = contentOf(message);

  if (message.deletedAt) return <Deleted />;
  return (
    <>
      {referral ? <Referral referral={referral} /> : null}
      {quote || quoteId ? <Answered {...{ message, customerName, onLongPress }} /> : null}
      <Files messages={album ?? [message]} onActOn={onActOn} />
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
function Bubble({ message, album, customerName, startsRun, onLongPress, onActOn }) {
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
          !isBare && fills[direction],
          type === 'photo' && styles.asWideAsPicture,
        ]}
      >
        <Parts {...{ message, album, customerName, palette, onLongPress, onActOn }} />
      </Pressable>
    </BubbleContext>
  );
}

export default memo(Bubble);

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
  text: { paddingHorizontal: space.md, paddingVertical: 5 },
});

const fills = StyleSheet.create({
  in: { backgroundColor: palettes.in.fill },
  out: { backgroundColor: palettes.out.fill },
});

const joins = StyleSheet.create({
  in: { borderTopLeftRadius: radius.tail },
  out: { borderTopRightRadius: radius.tail },
});
