import { api } from '../api';
import { shortListAt, whileShown } from './definitions';

export const {
  useAgentsQuery,
  useAvailabilityQuery,
  useSetAwayMutation,
  useSetAgentAwayMutation,
  useReassignChatsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    agents: build.query(shortListAt('/agents', ['agent'])),
    // Who was on a while ago is worse than no answer.
    availability: build.query({
      ...whileShown,
      ...shortListAt('/agents/availability', ['agent', 'conversation']),
    }),
    setAway: build.mutation({
      query: (away) => ({ method: 'PUT', url: '/me/away', data: { away } }),
    }),
    setAgentAway: build.mutation({
      query: ({ id, away }) => ({ method: 'PUT', url: `/agents/${id}/away`, data: { away } }),
    }),
    reassignChats: build.mutation({
      query: ({ fromId, ...data }) => ({ method: 'POST', url: `/agents/${fromId}/reassign`, data }),
    }),
  }),
});

export const selectAgentsQuery = api.endpoints.agents.select();
