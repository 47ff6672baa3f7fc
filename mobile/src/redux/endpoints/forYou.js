import { api } from '../api';

const forYouApi = api.injectEndpoints({
  endpoints: (build) => ({
    forYou: build.query({ query: () => '/for-you', providesTags: ['forYou', 'task'] }),
    markAllSeen: build.mutation({
      query: () => ({ method: 'POST', url: '/for-you/seen' }),
      invalidatesTags: ['forYou'],
    }),
  }),
});

export const { useForYouQuery, useMarkAllSeenMutation } = forYouApi;

const selectForYou = forYouApi.endpoints.forYou.select();

/** The chats with an unseen notice of one of these `kinds`. The Inbox keeps the list loaded. */
export const selectNoticedIds = (state, kinds) =>
  (selectForYou(state).data?.items ?? [])
    .filter(({ kind, isNew }) => isNew && kinds.includes(kind))
    .map(({ conversationId }) => conversationId);
