import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { phoneRequestLength } from '../../../../../rules/channels.js';
import AttachChoices from './AttachChoices';
import FileDraft from './FileDraft';
import QuoteWarning from './QuoteWarning';
import { TemplateSteps } from './TemplatePicker';
import WordsForm from './WordsForm';
import WritingSheet from './WritingSheet';

/**
 * Sends whatever is not plain text, starting at `firstStep`. `reply(body, file, onQueuing)` is the
 * composer's, and may first put a question, which is passed as `children` to show above the sheet.
 */
export default function AttachSheet({ conversation, firstStep, reply, onClose, children }) {
  const { t } = useTranslation();
  const { channel, accountId } = conversation;
  const [step, setStep] = useState(firstStep);
  const [file, setFile] = useState();
  const [sending, setSending] = useState({});

  const send = (body, attached = file) =>
    reply(body, attached, (queuing) => {
      setSending({ busy: true });
      queuing.then(onClose, () => setSending({ error: { code: 'file_not_picked' } }));
    });

  function check(picked) {
    setFile(picked);
    setStep('file');
  }

  return (
    <WritingSheet title={t(`attach.${step}`)} onClose={onClose}>
      {step === 'choices' ? (
        <AttachChoices conversation={conversation} onFile={check} onStep={setStep} />
      ) : null}
      {step === 'file' ? <QuoteWarning conversation={conversation} /> : null}
      {step === 'file' ? (
        <FileDraft {...sending} file={file} channel={channel} onSend={(text) => send({ text })} />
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
