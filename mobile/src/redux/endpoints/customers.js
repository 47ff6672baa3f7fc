import { api } from '../api';
import { uploadPicked } from '../uploads';
import { intoSlice } from './conversations';
import { listAt, oneAt, saveAt } from './definitions';

const chatsUrl = (customerId) => `/customers/${customerId}/conversations`;

const postFirstMessage = intoSlice(
  ({ customerId, ...data }) => ({ method: 'POST', url: chatsUrl(customerId), data }),
  Array.of,
  ({ id }) => id,
);

export const {
  useCustomersInfiniteQuery,
  useCustomerCountQuery,
  useCustomerQuery,
  useCustomerChatsQuery,
  useStartChatMutation,
  useSaveCustomerMutation,
  useMergeCustomerMutation,
  useDeleteCustomerMutation,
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
      async queryFn({ file, ...first }, store, ...rest) {
        try {
          const mediaId = file ? (await uploadPicked(store.extra, file)).id : undefined;
          return await postFirstMessage({ ...first, mediaId }, store, ...rest);
        } catch (error) {
          return { error };
        }
      },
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
  }),
});
