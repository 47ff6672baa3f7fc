import { api } from '../api';
import { listAt, oneAt, saveAt } from './definitions';

export const {
  useCustomerDealsInfiniteQuery,
  useDealQuery,
  useSaveDealMutation,
  useCustomerTasksInfiniteQuery,
  useTaskQuery,
  useSaveTaskMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    customerDeals: build.infiniteQuery(listAt('/deals', ['deal'])),
    deal: build.query(oneAt('/deals', ['deal'])),
    saveDeal: build.mutation(saveAt('/deals', ['deal'])),

    customerTasks: build.infiniteQuery(listAt('/tasks', ['task'])),
    task: build.query(oneAt('/tasks', ['task'])),
    saveTask: build.mutation(saveAt('/tasks', ['task'])),
  }),
});
