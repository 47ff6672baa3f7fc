import { phoneRequestLength, channelLimits, fileProblem } from '../../../rules/channels.js';
import { textProblem } from '../../../rules/messages.js';
import { fillTemplate } from '../../../rules/templates.js';
import { channels } from '../../channels/index.js';
import { invalid, ApiError } from '../../core/errors.js';
import { quoteOf } from '../conversations/timeline.js';

function refuseIf(problem) {
  if (problem) throw invalid(problem.code, problem);
}

async function withFile({ media }, { channel }, { mediaId, text }) {
  const { orgId, uploadedBy, discardAt, ...file } = (await media.get(mediaId)) ?? {};
  if (!uploadedBy) throw new ApiError(404, 'file_missing');
  refuseIf(fileProblem(file, channel) ?? textProblem(text, channel, true));
  await media.discardAt([mediaId], null);
  return { text: text.trim() === '' ? '' : text, attachments: [file] };
}

async function fromTemplate({ templateLists }, { channel, accountId }, { template: choice }) {
  const { templateMessage } = channels[channel];
  if (!templateMessage) throw invalid('templates_whatsapp_only');
  const { name, language, values } = choice;
  const template = (await templateLists.get(accountId))?.templates.find(
    (approved) => approved.name === name && approved.language === language,
  );
  if (!template) throw invalid('template_unknown');
  const missing = template.fields.find((field) => !Object.hasOwn(values, field));
  if (missing) throw invalid('template_field_required', { field: `template.values.${missing}` });

  return {
    text: fillTemplate(template.text, values),
    content: { type: 'template', name, language },
    template: JSON.stringify(templateMessage(template, values)),
  };
}

function askingForPhone({ channel }, { text, phoneButton }) {
  const { asksPhone, label } = channelLimits[channel];
  if (!asksPhone) throw invalid('phone_request_refused', { channel: label });
  const limit = phoneRequestLength(channel);
  if (text.length > limit) throw invalid('text_too_long', { limit });
  return {
    text: text.trim() === '' ? 'Could you share your phone number?' : text,
    content: { type: 'phoneRequest', ...(phoneButton && { button: phoneButton }) },
  };
}

function bodyOf(tx, conversation, input) {
  if ([input.mediaId, input.template, input.askPhone].filter(Boolean).length > 1)
    throw invalid('one_thing_at_a_time');
  if (input.mediaId) return withFile(tx, conversation, input);
  if (input.template) return fromTemplate(tx, conversation, input);
  if (input.askPhone) return askingForPhone(conversation, input);
  refuseIf(textProblem(input.text, conversation.channel));
  return { text: input.text };
}

async function quoting({ messages }, conversation, quoteId) {
  const quoted = await messages.get(quoteId);
  if (!quoted) throw new ApiError(404, 'quote_missing');
  if (quoted.conversationId !== conversation.id || quoted.kind !== 'message')
    throw invalid('quote_missing');
  return quoteOf(quoted);
}

/** The stored fields of what an agent wants to send, once it fits the conversation's channel. */
export async function composeOutgoing(tx, conversation, input) {
  return {
    ...(await bodyOf(tx, conversation, input)),
    ...(input.quoteId && (await quoting(tx, conversation, input.quoteId))),
  };
}
