import { api, byCursor } from '../api';
import { conversationsReceived } from '../conversations';

/** Rows go to their slice, where they live once; the query keeps only what `kept` returns. */
export const intoSlice =
  (toRequest, toRows, kept = () => null) =>
  async (argument, { dispatch }, _options, request) => {
    const { data, error } = await request(toRequest(argument));
    if (error) return { error };
    dispatch(conversationsReceived(toRows(data)));
    return { data: kept(data) };
  };

/** A call on the conversation `id` that answers with its row. */
const onRow = (toRequest) => ({
  queryFn: intoSlice(({ id, ...rest }) => {
    const { path = '', ...request } = toRequest(rest);
    return { ...request, url: `/conversations/${id}${path}` };
  }, Array.of),
});

export const {
  useInboxInfiniteQuery,
  useInboxCountsQuery,
  useConversationQuery,
  useMarkReadMutation,
  useMarkUnreadMutation,
  useUpdateConversationMutation,
  useSetLabelMutation,
} = api.injectEndpoints({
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
        ({ items, nextCursor }) => ({
          nextCursor,
          lastRow: items.at(-1),
          ids: items.map(({ id }) => id),
        }),
      ),
    }),
    inboxCounts: build.query({
      query: (params) => ({ url: '/conversations/counts', params }),
      providesTags: ['conversation', 'forYou'],
    }),
    conversation: build.query({
      providesTags: ['inSlice'],
      queryFn: intoSlice((id) => `/conversations/${id}`, Array.of),
    }),
    markRead: build.mutation(onRow((data) => ({ method: 'POST', path: '/read', data }))),
    markUnread: build.mutation(onRow(() => ({ method: 'POST', path: '/unread' }))),
    updateConversation: build.mutation(onRow((data) => ({ method: 'PATCH', data }))),
    setLabel: build.mutation(
      onRow(({ labelId, isOn }) => ({
        method: isOn ? 'PUT' : 'DELETE',
        path: `/labels/${labelId}`,
      })),
    ),
  }),
});
