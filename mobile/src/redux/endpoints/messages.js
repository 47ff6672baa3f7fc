import { api } from '../api';
import { messagesReceived } from '../messages';
import { whileShown } from './definitions';

export const MESSAGES_A_PAGE = 40;

export const { useMessagePageQuery, useLazyMessagePageQuery, useRetryMessageMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      messagePage: build.query({
        ...whileShown,
        providesTags: ['inSlice'],
        async queryFn({ conversationId, ...where }, { dispatch }, _options, request) {
          const { data, error } = await request({
            url: `/conversations/${conversationId}/messages`,
            params: { ...where, limit: MESSAGES_A_PAGE },
          });
          if (error) return { error };
          dispatch(messagesReceived(data.items));
          return { data: null };
        },
      }),
      retryMessage: build.mutation({
        query: (id) => ({ method: 'POST', url: `/messages/${id}/retry` }),
      }),
    }),
  });
