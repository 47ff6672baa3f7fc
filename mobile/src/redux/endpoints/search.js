import { api } from '../api';
import { listAt, whileShown } from './definitions';

export const { useFoundMessagesInfiniteQuery, useChatFilesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    foundMessages: build.infiniteQuery({ ...listAt('/messages'), ...whileShown }),
    chatFiles: build.infiniteQuery({
      ...listAt(),
      query: ({ queryArg: conversationId, pageParam }) => ({
        url: `/conversations/${conversationId}/files`,
        params: { cursor: pageParam, limit: 60 },
      }),
      ...whileShown,
    }),
  }),
});
