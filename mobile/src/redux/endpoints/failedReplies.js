import { api } from '../api';

export const { useDiscardMessageMutation, useOutagesQuery, useRetryAfterOutageMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      discardMessage: build.mutation({
        query: (id) => ({ method: 'DELETE', url: `/messages/${id}` }),
      }),
      outages: build.query({
        query: () => '/outages',
        transformResponse: ({ items }) => items,
        providesTags: ['conversation'],
      }),
      retryAfterOutage: build.mutation({
        query: (accountId) => ({ method: 'POST', url: `/channels/${accountId}/retry` }),
      }),
    }),
  });
