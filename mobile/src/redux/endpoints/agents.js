import { api } from '../api';

export const { useAgentsQuery, useSetAgentAwayMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    agents: build.query({
      query: () => '/agents',
      transformResponse: ({ items }) => items,
      providesTags: ['agent'],
    }),
    setAgentAway: build.mutation({
      query: ({ id, away }) => ({ method: 'PUT', url: `/agents/${id}/away`, data: { away } }),
    }),
  }),
});

export const selectAgentsQuery = api.endpoints.agents.select();
