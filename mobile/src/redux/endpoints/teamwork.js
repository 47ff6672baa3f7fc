import { api } from '../api';

/** Reading, saving and deleting for a short list that leads keep. */
const sharedList = (build, path, tag) => ({
  list: build.query({
    query: () => path,
    transformResponse: ({ items }) => items,
    providesTags: [tag],
  }),
  save: build.mutation({
    query: ({ id, ...data }) =>
      id ? { method: 'PUT', url: `${path}/${id}`, data } : { method: 'POST', url: path, data },
    invalidatesTags: [tag],
  }),
  remove: build.mutation({
    query: (id) => ({ method: 'DELETE', url: `${path}/${id}` }),
    invalidatesTags: [tag],
  }),
});

export const {
  useLabelsQuery,
  useSaveLabelMutation,
  useDeleteLabelMutation,
  useSavedRepliesQuery,
  useSaveReplyMutation,
  useDeleteSavedReplyMutation,
  useInboxCountsQuery,
  useInboxSettingsQuery,
  useSaveInboxSettingsMutation,
  useSetAwayMutation,
  useReassignChatsMutation,
} = api.injectEndpoints({
  endpoints(build) {
    const labels = sharedList(build, '/labels', 'label');
    const replies = sharedList(build, '/saved-replies', 'savedReply');
    return {
      labels: labels.list,
      saveLabel: labels.save,
      deleteLabel: labels.remove,
      savedReplies: replies.list,
      saveReply: replies.save,
      deleteSavedReply: replies.remove,
      inboxCounts: build.query({
        query: (params) => ({ url: '/conversations/counts', params }),
        providesTags: ['conversation'],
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
    };
  },
});

export const selectLabelsQuery = api.endpoints.labels.select();
export const selectSavedRepliesQuery = api.endpoints.savedReplies.select();
