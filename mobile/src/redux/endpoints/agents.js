import { api } from '../api';

export const { useAgentsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    agents: build.query({
      query: () => '/agents',
      transformResponse: ({ items }) => items,
      providesTags: ['agent'],
    }),
  }),
});

export const selectAgentsQuery = api.endpoints.agents.select();
