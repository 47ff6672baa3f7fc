import Plus from 'lucide-react-native/icons/plus';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { textProblem } from '../../../../rules/messages.js';
import { mentionedIn, noteProblem } from '../../../../rules/notes.js';
import Button from '../../components/Button';
import GrowingInput from '../../components/GrowingInput';
import IconButton from '../../components/IconButton';
import InlineError from '../../components/shared/InlineError';
import { useActiveAgents } from '../../hooks/useActiveAgents';
import { sendReply } from '../../redux/quoting';
import { seenSeqForReply } from '../../redux/seen';
import { sendMessage } from '../../redux/sendQueue';
import { type } from '../../theme/fonts';
import { colors, radius, space, tones } from '../../theme/tokens';
import AttachSheet from '../message/compose/AttachSheet';
import ReplyExtras, { useQuoteChosen } from '../message/compose/ReplyExtras';
import WindowNotice from '../message/compose/WindowNotice';
import { useShortcuts } from '../shortcuts/useShortcuts';
import CloseButton from './CloseButton';
import ComposerTabs from './ComposerTabs';
import SpamNotice from './SpamNotice';
import Suggestions from './Suggestions';
import { useAskOwner } from './useAskOwner';
import { useAskShortcut } from './useAskShortcut';
import { useClosing } from './useClosing';
import { useDraft } from './useDraft';
import { useSuggestions } from './useSuggestions';

function Composer({ conversation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const input = useRef(null);
  const agents = useActiveAgents();
  const draft = useDraft(conversation.id);
  const suggestions = useSuggestions(draft, conversation.customer);
  const { ask, question } = useAskOwner(conversation);
  const shortcut = useAskShortcut();
  const { expectClose } = useClosing();
  const [attachStep, setAttachStep] = useState(null);
  const { kind, text } = draft;
  const isNote = kind === 'note';
  const problem = isNote ? noteProblem(text) : textProblem(text, conversation.channel);

  function fill(next) {
    draft.setText(next);
    input.current?.focus();
  }

  function startWriting(next) {
    draft.setKind(next);
    input.current?.focus();
  }

  useQuoteChosen(conversation.id, () => startWriting('message'));
  useShortcuts({ reply: () => startWriting('message'), note: () => startWriting('note') });

  /** Everything for the customer goes this way. `onQueuing` gets the promise of its being queued. */
  function reply(body, file, onQueuing) {
    const seenSeq = dispatch(seenSeqForReply(conversation.id));
    ask(() => onQueuing(dispatch(sendReply(conversation.id, { ...body, seenSeq }, file))));
  }

  function sendText(close) {
    if (!close) return reply({ text }, undefined, () => fill(''));
    reply({ text, close }, undefined, () => {
      draft.setText('');
      expectClose();
    });
  }

  function send({ close } = {}) {
    // With saved replies on offer, the box holds a shortcut, which must not reach the customer.
    if (problem || (!isNote && suggestions.onKey('Enter'))) return;
    if (!isNote) return shortcut.ask(text, () => sendText(close));
    dispatch(sendMessage(conversation.id, { kind, text, mentions: mentionedIn(text, agents) }));
    fill('');
  }

  function onKey(key) {
    if (suggestions.onKey(key)) return true;
    if (key === 'Enter') send();
    return key === 'Enter';
  }

  return (
    <View style={styles.bar}>
      {suggestions.items.length > 0 ? (
        <Suggestions items={suggestions.items} at={suggestions.at} onPick={fill} />
      ) : null}
      {conversation.spam && !isNote ? <SpamNotice conversationId={conversation.id} /> : null}
      <WindowNotice conversation={conversation} onTemplates={() => setAttachStep('template')} />
      <ComposerTabs conversationId={conversation.id} kind={kind} onChange={draft.setKind}>
        <CloseButton
          conversation={conversation}
          hasReply={!isNote && !problem}
          onSendAndClose={() => send({ close: true })}
        />
      </ComposerTabs>
      {isNote ? null : <ReplyExtras conversation={conversation} text={text} />}
      <InlineError error={problem?.code !== 'text_required' && problem} style={styles.problem} />
      <View style={[styles.field, isNote && styles.noteField]}>
        {isNote ? null : (
          <IconButton
            icon={Plus}
            color="accent"
            label={t('attach.choices')}
            onPress={() => setAttachStep('choices')}
            style={styles.attach}
          />
        )}
        <GrowingInput
          ref={input}
          aria-label={t(isNote ? 'composer.noteLabel' : 'composer.label')}
          placeholder={t(isNote ? 'composer.notePlaceholder' : 'composer.placeholder')}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={draft.setText}
          onKey={onKey}
          style={styles.input}
        />
        <Button
          compact
          kind={problem ? 'plain' : 'main'}
          label={t(isNote ? 'composer.addNote' : 'composer.send')}
          disabled={Boolean(problem)}
          onPress={() => send()}
          style={isNote && !problem && styles.noteButton}
        />
      </View>
      {attachStep ? (
        <AttachSheet
          conversation={conversation}
          firstStep={attachStep}
          reply={reply}
          onClose={() => setAttachStep(null)}
        >
          {question}
        </AttachSheet>
      ) : (
        (shortcut.question ?? question)
      )}
    </View>
  );
}

export default memo(Composer);

const styles = StyleSheet.create({
  bar: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    backgroundColor: colors.composer,
  },
  problem: { marginBottom: space.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    padding: 5,
    borderWidth: 1,
    borderColor: colors.composerField,
    borderRadius: radius.bar,
    backgroundColor: colors.composerField,
  },
  attach: { marginRight: -space.md },
  noteField: { borderColor: tones.note.border, backgroundColor: tones.note.fill },
  noteButton: { backgroundColor: tones.note.text },
  input: {
    ...type.message,
    flex: 1,
    minWidth: 0,
    maxHeight: 140,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    color: colors.text,
  },
});
