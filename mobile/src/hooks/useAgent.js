import { useAgentsQuery } from '../redux/endpoints/agents';

export const useAgent = (id) =>
  useAgentsQuery(undefined, {
    selectFromResult: ({ data }) => ({ agent: data?.find((agent) => agent.id === id) }),
  }).agent;
