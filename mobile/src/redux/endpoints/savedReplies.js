import { api } from '../api';
import { uploadPicked } from '../uploads';
import { keptList } from './definitions';

export const {
  useSavedRepliesQuery,
  useSaveReplyMutation,
  useDeleteSavedReplyMutation,
  useCountSavedReplyUseMutation,
} = api.injectEndpoints({
  endpoints(build) {
    const replies = keptList(build, '/saved-replies', 'savedReply');
    return {
      savedReplies: replies.list,
      saveReply: replies.save,
      deleteSavedReply: replies.remove,
      countSavedReplyUse: build.mutation({
        query: (id) => ({ method: 'POST', url: `/saved-replies/${id}/uses` }),
        invalidatesTags: (_answer, error) => (error ? [] : ['savedReply']),
      }),
    };
  },
});

export const selectSavedRepliesQuery = api.endpoints.savedReplies.select();

/** Uploads a picked file at once, and resolves to it as an attachment. */
export const uploadFile = (file) => (_dispatch, _getState, extra) => uploadPicked(extra, file);
