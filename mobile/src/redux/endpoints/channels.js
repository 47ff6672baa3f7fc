import { api } from '../api';

export const { useChannelsQuery, useTakeControlMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    channels: build.query({
      query: () => '/channels',
      transformResponse: ({ items }) => items,
      providesTags: ['channel'],
    }),
    takeControl: build.mutation({
      query: (messageId) => ({ method: 'POST', url: `/messages/${messageId}/take-control` }),
    }),
  }),
});

export const selectChannelsQuery = api.endpoints.channels.select();
