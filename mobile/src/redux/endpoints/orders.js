import { api } from '../api';
import { directRequest, listAt, oneAt, saveAt, whileShown } from './definitions';

const filteredAt = (url, providesTags) => ({ query: (params) => ({ url, params }), providesTags });

export const {
  useOrdersInfiniteQuery,
  useOrderSumsQuery,
  useOrderBatchQuery,
  useOrderQuery,
  useSoldItemsQuery,
  useLastRecipientQuery,
  useSaveOrderMutation,
  useCancelOrderMutation,
  useMarkDispatchedMutation,
  useOrderSettingsQuery,
  useSaveOrderSettingsMutation,
  useBoardQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    // An order carries its customer's name, and a row of the Board its agent's.
    orders: build.infiniteQuery(listAt('/orders', ['order', 'customer'])),
    orderSums: build.query(filteredAt('/orders/sums', ['order'])),
    orderBatch: build.query({ ...filteredAt('/orders/batch', ['order']), ...whileShown }),
    order: build.query(oneAt('/orders', ['order', 'customer'])),
    soldItems: build.query(filteredAt('/orders/items', ['order'])),
    lastRecipient: build.query({
      query: (customerId) => `/customers/${customerId}/last-recipient`,
      providesTags: ['order', 'customer'],
      ...whileShown,
    }),
    saveOrder: build.mutation(saveAt('/orders', ['order', 'board'])),
    cancelOrder: build.mutation({
      query: (id) => ({ method: 'POST', url: `/orders/${id}/cancel` }),
      invalidatesTags: ['order', 'board'],
    }),
    markDispatched: build.mutation({
      query: (data) => ({ method: 'POST', url: '/orders/dispatch', data }),
      invalidatesTags: ['order'],
    }),
    orderSettings: build.query({ query: () => '/order-settings', providesTags: ['orderSettings'] }),
    saveOrderSettings: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/order-settings', data }),
      invalidatesTags: ['orderSettings'],
    }),
    board: build.query({
      query: (period) => ({ url: '/board', params: { period } }),
      providesTags: ['board', 'agent'],
    }),
  }),
});

/** The bytes of an export. They do not pass through the store. */
export const fetchOrderSheet = (params) =>
  directRequest({ url: '/orders/export', params, responseType: 'arraybuffer', timeout: 60_000 });
