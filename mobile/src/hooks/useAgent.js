import { useSelector } from 'react-redux';
import { selectAgentsQuery } from '../redux/endpoints/agents';

/** One of the team, which `useTeamLists` keeps loaded. */
export const useAgent = (id) =>
  useSelector((state) =>
    id ? selectAgentsQuery(state).data?.find((agent) => agent.id === id) : undefined,
  );
