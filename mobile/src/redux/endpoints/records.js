import { api, byCursor } from '../api';
import { intoSlice } from './conversations';

const listAt = (url, providesTags) => ({
  infiniteQueryOptions: byCursor,
  query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
  providesTags,
});

const oneAt = (url, providesTags) => ({
  query: (id) => `${url}/${encodeURIComponent(id)}`,
  providesTags,
});

/** Changes the record when given its `id`, and creates one otherwise. */
const saveAt = (url, invalidatesTags) => ({
  query: ({ id, ...data }) =>
    id ? { method: 'PATCH', url: `${url}/${id}`, data } : { method: 'POST', url, data },
  invalidatesTags,
});

const chatsUrl = (customerId) => `/customers/${customerId}/conversations`;

export const {
  useCustomersInfiniteQuery,
  useCustomerCountQuery,
  useCustomerQuery,
  useCustomerChatsQuery,
  useStartChatMutation,
  useSaveCustomerMutation,
  useMergeCustomerMutation,
  useDeleteCustomerMutation,
  useCustomerDealsInfiniteQuery,
  useDealQuery,
  useSaveDealMutation,
  useCustomerTasksInfiniteQuery,
  useTaskQuery,
  useSaveTaskMutation,
  useOrdersInfiniteQuery,
  useOrderQuery,
  useSaveOrderMutation,
  useCancelOrderMutation,
  useBoardQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    customers: build.infiniteQuery(listAt('/customers', ['customer'])),
    customerCount: build.query({ query: () => '/customers/count', providesTags: ['customer'] }),
    customer: build.query(oneAt('/customers', ['customer'])),
    customerChats: build.query({
      providesTags: ['inSlice'],
      queryFn: intoSlice(
        chatsUrl,
        ({ items }) => items,
        () => true,
      ),
    }),
    startChat: build.mutation({
      queryFn: intoSlice(
        ({ customerId, ...data }) => ({ method: 'POST', url: chatsUrl(customerId), data }),
        Array.of,
        ({ id }) => id,
      ),
    }),
    saveCustomer: build.mutation(saveAt('/customers', ['customer'])),
    mergeCustomer: build.mutation({
      query: ({ id, intoId }) => ({
        method: 'POST',
        url: `/customers/${id}/merge`,
        data: { intoId },
      }),
      invalidatesTags: ['customer', 'deal', 'task', 'order'],
    }),
    deleteCustomer: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/customers/${id}` }),
      invalidatesTags: ['customer'],
    }),

    customerDeals: build.infiniteQuery(listAt('/deals', ['deal'])),
    deal: build.query(oneAt('/deals', ['deal'])),
    saveDeal: build.mutation(saveAt('/deals', ['deal'])),

    customerTasks: build.infiniteQuery(listAt('/tasks', ['task'])),
    task: build.query(oneAt('/tasks', ['task'])),
    saveTask: build.mutation(saveAt('/tasks', ['task'])),

    // An order carries its customer's name, and a row of the Board its agent's.
    orders: build.infiniteQuery(listAt('/orders', ['order', 'customer'])),
    order: build.query(oneAt('/orders', ['order', 'customer'])),
    saveOrder: build.mutation(saveAt('/orders', ['order', 'board'])),
    cancelOrder: build.mutation({
      query: (id) => ({ method: 'POST', url: `/orders/${id}/cancel` }),
      invalidatesTags: ['order', 'board'],
    }),
    board: build.query({
      query: (period) => ({ url: '/board', params: { period } }),
      providesTags: ['board', 'agent'],
    }),
  }),
});
