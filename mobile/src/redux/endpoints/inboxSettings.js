import { api } from '../api';

export const {
  useInboxCountsQuery,
  useAvailabilityQuery,
  useInboxSettingsQuery,
  useSaveInboxSettingsMutation,
  useSetAwayMutation,
  useReassignChatsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    inboxCounts: build.query({
      query: (params) => ({ url: '/conversations/counts', params }),
      providesTags: ['conversation', 'forYou'],
    }),
    availability: build.query({
      query: () => '/agents/availability',
      transformResponse: ({ items }) => items,
      providesTags: ['agent', 'conversation'],
      // Who was on a while ago is worse than no answer.
      keepUnusedDataFor: 0,
    }),
    inboxSettings: build.query({
      query: () => '/inbox-settings',
      providesTags: ['inboxSettings'],
    }),
    saveInboxSettings: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/inbox-settings', data }),
      invalidatesTags: ['inboxSettings'],
    }),
    setAway: build.mutation({
      query: (away) => ({ method: 'PUT', url: '/me/away', data: { away } }),
    }),
    reassignChats: build.mutation({
      query: ({ fromId, ...data }) => ({
        method: 'POST',
        url: `/agents/${fromId}/reassign`,
        data,
      }),
    }),
  }),
});
