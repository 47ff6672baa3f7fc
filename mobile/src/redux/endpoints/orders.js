import { api } from '../api';
import { listAt, oneAt, saveAt } from './definitions';

export const {
  useOrdersInfiniteQuery,
  useOrderQuery,
  useSaveOrderMutation,
  useCancelOrderMutation,
  useBoardQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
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
