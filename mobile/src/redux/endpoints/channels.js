import { api } from '../api';

export const { useChannelsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    channels: build.query({
      query: () => '/channels',
      transformResponse: ({ items }) => items,
      providesTags: ['channel'],
    }),
  }),
});

export const selectChannelsQuery = api.endpoints.channels.select();
