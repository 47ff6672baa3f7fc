import { api } from '../api';

export const { useTemplatesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    templates: build.query({
      query: (accountId) => `/channels/${accountId}/templates`,
      transformResponse: ({ items }) => items,
      providesTags: ['channel'],
    }),
  }),
});
