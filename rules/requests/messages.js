import * as z from 'zod';
import { clientId, id, optionalParameter, pageQuery } from '../fields.js';
import { teamworkFields } from '../notes.js';
import { templateChoice } from '../templates.js';

const seq = optionalParameter(z.coerce.number().int());

/** Each is a `seq`, for a device that knows which messages it lacks. */
export const messagesQuery = pageQuery.extend({
  before: seq,
  after: seq,
  around: seq,
});

export const outgoingMessage = z.object({
  clientId,
  text: z.string('text_required').default(''),
  mediaId: id.nullish(),
  quoteId: id.nullish(),
  template: templateChoice.nullish(),
  askPhone: z.boolean().nullish(),
  phoneButton: z.string().trim().max(40).nullish(),
  // Closes the chat with this reply, unless the customer has written since `seenSeq`.
  close: z.boolean().nullish(),
  ...teamworkFields,
});
