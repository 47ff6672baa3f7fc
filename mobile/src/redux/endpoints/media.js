import { api } from '../api';

/** A stored file's address starts at the server's root; a queued one's is on this device. */
export const fullAddress =
  (address) =>
  (_dispatch, _getState, { device }) =>
    address.startsWith('/') ? device.serverUrl() + address : address;

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    freshAttachments: build.query({
      query: (messageId) => `/messages/${messageId}`,
      transformResponse: ({ attachments }) => attachments,
      keepUnusedDataFor: 0,
    }),
  }),
});

/** A newly signed address of an attachment. `field` is `url` or `thumbnailUrl`. */
export const renewAddress =
  (messageId, attachment, field = 'url') =>
  async (dispatch) => {
    if (!messageId) return attachment.url;
    const attachments = await dispatch(
      endpoints.freshAttachments.initiate(messageId, { subscribe: false, forceRefetch: true }),
    ).unwrap();
    const address = attachments.find(({ id }) => id === attachment.id)?.[field];
    if (!address) throw { code: 'file_not_opened' };
    return dispatch(fullAddress(address));
  };
