import { api } from '../api';
import { shortListAt } from './definitions';

export const { useDiscardMessageMutation, useOutagesQuery, useRetryAfterOutageMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      discardMessage: build.mutation({
        query: (id) => ({ method: 'DELETE', url: `/messages/${id}` }),
      }),
      outages: build.query(shortListAt('/outages', ['conversation'])),
      retryAfterOutage: build.mutation({
        query: (accountId) => ({ method: 'POST', url: `/channels/${accountId}/retry` }),
      }),
    }),
  });
