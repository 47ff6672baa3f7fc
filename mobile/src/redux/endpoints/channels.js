import { api } from '../api';
import { shortListAt } from './definitions';

export const { useChannelsQuery, useTakeControlMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    channels: build.query(shortListAt('/channels', ['channel'])),
    takeControl: build.mutation({
      query: (messageId) => ({ method: 'POST', url: `/messages/${messageId}/take-control` }),
    }),
  }),
});

export const selectChannelsQuery = api.endpoints.channels.select();
