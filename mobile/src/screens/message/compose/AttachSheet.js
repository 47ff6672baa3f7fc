import { useState } from 'react';
import { phoneRequestLength } from '../../../../../rules/channels.js';
import { useTexts } from '../../../i18n/texts';
import AttachChoices from './AttachChoices';
import { TemplateSteps } from './TemplatePicker';
import WordsForm from './WordsForm';
import WritingSheet from './WritingSheet';

/**
 * Sends whatever is not plain text, starting at `firstStep`. `reply(body, file, onQueuing)` is the
 * composer's, and may first put a question, which is passed as `children` to show above the sheet.
 */
export default function AttachSheet({ conversation, firstStep, reply, staged, onClose, children }) {
  const { t } = useTexts();
  const { channel, accountId } = conversation;
  const [step, setStep] = useState(firstStep);
  const [sending, setSending] = useState({});

  const send = (body, file) =>
    reply(body, file, (queuing) => {
      setSending({ busy: true });
      queuing.then(onClose, () => setSending({ error: { code: 'file_not_picked' } }));
    });

  return (
    <WritingSheet title={t(`attach.${step}`)} onClose={onClose}>
      {step === 'choices' ? (
        <AttachChoices
          conversation={conversation}
          staged={staged}
          onAdded={onClose}
          onStep={setStep}
        />
      ) : null}
      {step === 'askPhone' ? (
        <WordsForm
          {...sending}
          channel={channel}
          label={t('attach.question')}
          hint={t('attach.phoneHint')}
          maxLength={phoneRequestLength(channel)}
          initialText={t('attach.phoneQuestion')}
          sendLabel={t('attach.sendRequest')}
          onSend={(text) => send({ text, askPhone: true, phoneButton: t('attach.phoneButton') })}
        />
      ) : null}
      {step === 'template' ? (
        <TemplateSteps
          {...sending}
          accountId={accountId}
          onSend={(template, text, header) => send({ text, template }, header)}
        />
      ) : null}
      {children}
    </WritingSheet>
  );
}
