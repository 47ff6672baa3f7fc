import { phoneRequestLength, channelLimits, fileProblem } from '../../../rules/channels.js';
import { dropsQuote, textProblem, tooLong } from '../../../rules/messages.js';
import { filledTemplate, headerProblem, ruleOfField } from '../../../rules/templates.js';
import { channels } from '../../channels/index.js';
import { conflict, invalid, ApiError } from '../../core/errors.js';
import { leadsNowhere } from '../../repositories/replyAddress.js';
import { quoteOf } from '../conversations/timeline.js';
import { uploadedFile } from '../media/files.js';
import { quotableId } from './sendToPlatform.js';

function refuseIf(problem) {
  if (problem) throw invalid(problem.code, problem);
}

/** An upload as an attachment, kept for good, unless `problemOf(file)` gives a reason. */
async function attach(tx, mediaId, problemOf) {
  const file = await uploadedFile(tx, mediaId);
  refuseIf(problemOf(file));
  await tx.media.discardAt([mediaId], null);
  return [file];
}

async function withFile(tx, { channel }, { mediaId, text }) {
  const problemOf = (file) => fileProblem(file, channel) ?? textProblem(text, channel, true);
  return {
    text: text.trim() === '' ? '' : text,
    attachments: await attach(tx, mediaId, problemOf),
  };
}

function headerOf(tx, template, mediaId) {
  if (!template.header && mediaId) throw invalid('one_thing_at_a_time');
  if (template.header && !mediaId) refuseIf(headerProblem(template));
  return mediaId && attach(tx, mediaId, (file) => headerProblem(template, file));
}

async function fromTemplate(tx, { channel, accountId }, { template: choice, mediaId }) {
  const { templateMessage } = channels[channel];
  if (!templateMessage) throw invalid('templates_whatsapp_only');
  const { name, language, values } = choice;
  const template = (await tx.templateLists.get(accountId))?.templates.find(
    (approved) => approved.name === name && approved.language === language,
  );
  if (!template) throw invalid('template_unknown');
  for (const field of template.fields) {
    const code = ruleOfField(field).safeParse(values[field]).error?.issues[0].message;
    if (code) throw invalid(code, { field: `template.values.${field}` });
  }

  return {
    text: filledTemplate(template, values),
    content: { type: 'template', name, language },
    attachments: await headerOf(tx, template, mediaId),
    template: JSON.stringify(templateMessage(template, values)),
  };
}

function askingForPhone({ channel }, { text, phoneButton }) {
  const { asksPhone, label } = channelLimits[channel];
  if (!asksPhone) throw invalid('phone_request_refused', { channel: label });
  const limit = phoneRequestLength(channel);
  if (text.length > limit) refuseIf(tooLong(text, { length: text.length, limit }));
  return {
    text: text.trim() === '' ? 'Could you share your phone number?' : text,
    content: { type: 'phoneRequest', ...(phoneButton && { button: phoneButton }) },
  };
}

function bodyOf(tx, conversation, input) {
  if (input.askPhone && (input.mediaId || input.template)) throw invalid('one_thing_at_a_time');
  if (input.template) return fromTemplate(tx, conversation, input);
  if (input.mediaId) return withFile(tx, conversation, input);
  if (input.askPhone) return askingForPhone(conversation, input);
  refuseIf(textProblem(input.text, conversation.channel));
  return { text: input.text };
}

/** A quote that the customer would not get is not stored either, so that the bubble shows what went. */
async function quoting({ messages }, conversation, quoteId, { text }) {
  const quoted = await messages.get(quoteId);
  if (!quoted) throw new ApiError(404, 'quote_missing');
  if (quoted.conversationId !== conversation.id || quoted.kind !== 'message')
    throw invalid('quote_missing');
  const isLost =
    dropsQuote(conversation.channel, text) || (quoted.externalId && !quotableId(quoted));
  return isLost ? null : quoteOf(quoted);
}

/** The stored fields of what an agent wants to send, once it fits the conversation's channel. */
export async function composeOutgoing(tx, conversation, input) {
  if (leadsNowhere(conversation)) throw conflict('number_given_up');
  const body = await bodyOf(tx, conversation, input);
  return { ...body, ...(input.quoteId && (await quoting(tx, conversation, input.quoteId, body))) };
}
