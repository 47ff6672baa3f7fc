import { useAgentsQuery } from '../redux/endpoints/agents';
import { useChannelsQuery } from '../redux/endpoints/channels';
import { useSavedRepliesQuery } from '../redux/endpoints/savedReplies';
import { useLabelsQuery } from '../redux/endpoints/labels';

const QUIETLY = { selectFromResult: () => ({}) };

/** Keeps the team's short lists loaded. A query of its own in every row and chat would slow them. */
export function useTeamLists() {
  useAgentsQuery(undefined, QUIETLY);
  useChannelsQuery(undefined, QUIETLY);
  useLabelsQuery(undefined, QUIETLY);
  useSavedRepliesQuery(undefined, QUIETLY);
}
