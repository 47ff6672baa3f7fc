import { api, byCursor } from '../api';
import { conversationsReceived } from '../conversations';

/** Rows go to their slice, where they live once; the query keeps only what `kept` returns. */
const intoSlice =
  (toRequest, toRows, kept = () => null) =>
  async (argument, { dispatch }, _options, request) => {
    const { data, error } = await request(toRequest(argument));
    if (error) return { error };
    dispatch(conversationsReceived(toRows(data)));
    return { data: kept(data) };
  };

export const { useInboxInfiniteQuery, useConversationQuery, useMarkReadMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      inbox: build.infiniteQuery({
        infiniteQueryOptions: byCursor,
        providesTags: ['inSlice'],
        queryFn: intoSlice(
          ({ queryArg, pageParam }) => ({
            url: '/conversations',
            params: { ...queryArg, cursor: pageParam },
          }),
          (page) => page.items,
          ({ items, nextCursor }) => ({ nextCursor, reaches: items.at(-1)?.lastMessageAt }),
        ),
      }),
      conversation: build.query({
        providesTags: ['inSlice'],
        queryFn: intoSlice((id) => `/conversations/${id}`, Array.of),
      }),
      markRead: build.mutation({
        queryFn: intoSlice(
          ({ id, seq }) => ({ method: 'POST', url: `/conversations/${id}/read`, data: { seq } }),
          Array.of,
        ),
      }),
    }),
  });
