import { useAgentsQuery } from '../redux/endpoints/agents';
import { useLabelsQuery } from '../redux/endpoints/teamwork';

const QUIETLY = { selectFromResult: () => ({}) };

/** Keeps the agents and labels loaded. A query of its own in every row and bubble would slow lists. */
export function useTeamLists() {
  useAgentsQuery(undefined, QUIETLY);
  useLabelsQuery(undefined, QUIETLY);
}
