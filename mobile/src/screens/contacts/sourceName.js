import { channelLimits } from '../../../../rules/channels.js';

/** A customer's source is a channel, or one of the ways to be added by hand. */
export const sourceName = (t, source) =>
  channelLimits[source]?.label ?? t(`customer.sources.${source}`);
