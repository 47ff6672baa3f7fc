import { api } from '../api';
import { keptList } from './definitions';

export const { useSavedRepliesQuery, useSaveReplyMutation, useDeleteSavedReplyMutation } =
  api.injectEndpoints({
    endpoints(build) {
      const replies = keptList(build, '/saved-replies', 'savedReply');
      return {
        savedReplies: replies.list,
        saveReply: replies.save,
        deleteSavedReply: replies.remove,
      };
    },
  });

export const selectSavedRepliesQuery = api.endpoints.savedReplies.select();
