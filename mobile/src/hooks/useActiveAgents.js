import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectAgentsQuery } from '../redux/endpoints/agents';

/** The agents who can be given a chat or mentioned, by name. */
export function useActiveAgents() {
  const { data } = useSelector(selectAgentsQuery);
  return useMemo(
    () =>
      (data ?? [])
        .filter(({ disabled }) => !disabled)
        .sort((a, b) => a.displayName.localeCompare(b.displayName)),
    [data],
  );
}
