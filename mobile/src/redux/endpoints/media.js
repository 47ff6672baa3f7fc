import { api } from '../api';
import { oneAt, whileShown } from './definitions';

/** A stored file's address starts at the server's root; a queued one's is on this device. */
export const fullAddress =
  (address) =>
  (_dispatch, _getState, { device }) =>
    address.startsWith('/') ? device.serverUrl() + address : address;

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    freshMessage: build.query({ ...oneAt('/messages'), ...whileShown }),
    freshUpload: build.query({ ...oneAt('/uploads'), ...whileShown }),
  }),
});

export const { useQuery: useFreshMessageQuery } = endpoints.freshMessage;

const ANEW = { subscribe: false, forceRefetch: true };

export const fetchMessage = (id) => (dispatch) =>
  dispatch(endpoints.freshMessage.initiate(id, ANEW)).unwrap();

/** A newly signed `url` or `thumbnailUrl` of a message's attachment, or of an upload. */
export const renewAddress =
  (messageId, attachment, field = 'url') =>
  async (dispatch) => {
    if (!attachment.id) return attachment.url;
    const fresh = messageId
      ? (await dispatch(fetchMessage(messageId))).attachments.find(({ id }) => id === attachment.id)
      : await dispatch(endpoints.freshUpload.initiate(attachment.id, ANEW)).unwrap();
    const address = fresh?.[field];
    if (!address) throw { code: 'file_not_opened' };
    return dispatch(fullAddress(address));
  };
