import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { channelLimits } from '../../../../rules/channels.js';
import { textProblem } from '../../../../rules/messages.js';
import { mentionedIn, noteProblem } from '../../../../rules/notes.js';
import InlineError from '../../components/shared/InlineError';
import { useActiveAgents } from '../../hooks/useActiveAgents';
import { sendReply } from '../../redux/quoting';
import { seenSeqForReply } from '../../redux/seen';
import { sendMessage } from '../../redux/sendQueue';
import { sendStaged } from '../../redux/stagedFiles';
import { colors, space } from '../../theme/tokens';
import AttachSheet from '../message/compose/AttachSheet';
import QuoteWarning from '../message/compose/QuoteWarning';
import Recorder from '../message/compose/Recorder';
import ReplyExtras, { useQuoteChosen } from '../message/compose/ReplyExtras';
import StagedFiles from '../message/compose/StagedFiles';
import { useDroppedFiles } from '../message/compose/useDroppedFiles';
import { useStagedFiles } from '../message/compose/useStagedFiles';
import WindowNotice from '../message/compose/WindowNotice';
import { useShortcuts } from '../shortcuts/useShortcuts';
import CloseButton from './CloseButton';
import ComposerField from './ComposerField';
import ComposerTabs from './ComposerTabs';
import SpamNotice from './SpamNotice';
import Suggestions from './Suggestions';
import { useAskOwner } from './useAskOwner';
import { useAskShortcut } from './useAskShortcut';
import { useClosing } from './useClosing';
import { useDraft } from './useDraft';
import { useSuggestions } from './useSuggestions';

// Not in `memo`, where React 19.2 leaves a `useEffectEvent` with its first render's values.
export default function Composer({ conversation }) {
  const dispatch = useDispatch();
  const input = useRef(null);
  const agents = useActiveAgents();
  const draft = useDraft(conversation.id);
  const staged = useStagedFiles(conversation);
  const suggestions = useSuggestions(draft, conversation.customer, {
    onText: fill,
    onFiles: (files) => staged.add({ files }),
  });
  const { ask, question } = useAskOwner(conversation);
  const shortcut = useAskShortcut();
  const { expectClose } = useClosing();
  const [attachStep, setAttachStep] = useState(null);
  const [isRecording, setIsRecording] = useState(false);
  const isQueuing = useRef(false);
  const { kind, text } = draft;
  const isNote = kind === 'note';
  const hasFiles = !isNote && staged.files.length > 0;
  const problem = isNote ? noteProblem(text) : textProblem(text, conversation.channel, hasFiles);
  const mayRecord = !isNote && !text && !hasFiles && channelLimits[conversation.channel].file;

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

  const isDropping = useDroppedFiles((reading) => {
    startWriting('message');
    staged.addWhenRead(reading);
  });

  /** Everything for the customer goes this way. `onQueuing` gets the promise of its being queued. */
  function reply(body, file, onQueuing) {
    const seenSeq = dispatch(seenSeqForReply(conversation.id));
    ask(() => onQueuing(dispatch(sendReply(conversation.id, { ...body, seenSeq }, file))));
  }

  function sendFiles(close) {
    const body = { text, close, seenSeq: dispatch(seenSeqForReply(conversation.id)) };
    ask(async () => {
      if (isQueuing.current) return;
      isQueuing.current = true;
      draft.setText('');
      try {
        await dispatch(sendStaged(conversation, body));
        if (close) expectClose();
      } catch {
        draft.setText(text);
        staged.fail({ code: 'file_not_picked' });
      }
      isQueuing.current = false;
    });
  }

  function sendText(close) {
    if (hasFiles) return sendFiles(close);
    if (!close) return reply({ text }, undefined, () => fill(''));
    reply({ text, close }, undefined, () => {
      draft.setText('');
      expectClose();
    });
  }

  function send({ close } = {}) {
    // A shortcut that is still in the box must not reach the customer.
    if (problem || staged.isAdding || suggestions.finishShortcut()) return;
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
      <Suggestions {...suggestions.list} />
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
      {hasFiles && !text ? <QuoteWarning conversation={conversation} /> : null}
      {isNote ? null : (
        <StagedFiles
          {...{ staged, isDropping }}
          channel={conversation.channel}
          hasCaption={text !== ''}
        />
      )}
      <InlineError
        error={
          (problem?.code !== 'text_required' && problem) || (!isNote && !attachStep && staged.error)
        }
        style={styles.problem}
      />
      {isRecording ? (
        <Recorder
          onEnd={(recorded) => {
            setIsRecording(false);
            staged.add(recorded);
          }}
        />
      ) : (
        <ComposerField
          ref={input}
          {...{ isNote, hasFiles, onKey }}
          value={text}
          onChangeText={draft.setText}
          onSelectionChange={suggestions.onSelectionChange}
          canSend={!problem && !staged.isAdding}
          isListOpen={suggestions.isBrowsing}
          onAttach={() => setAttachStep('choices')}
          onSavedReplies={suggestions.browse}
          onRecord={mayRecord ? () => setIsRecording(true) : undefined}
          onSend={() => send()}
        />
      )}
      {attachStep ? (
        <AttachSheet
          conversation={conversation}
          firstStep={attachStep}
          reply={reply}
          staged={staged}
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

const styles = StyleSheet.create({
  bar: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    backgroundColor: colors.composer,
  },
  problem: { marginBottom: space.sm },
});
