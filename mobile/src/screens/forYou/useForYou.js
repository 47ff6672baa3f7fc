import { useEffect } from 'react';
import { mayManageInbox } from '../../../../rules/permissions.js';
import { useMay } from '../../hooks/useMay';
import { useInboxCountsQuery } from '../../redux/endpoints/conversations';
import { useForYouQuery } from '../../redux/endpoints/forYou';

const [SOONEST_MS, LATEST_MS] = [2000, 3_600_000];

/** The list, with for a lead how many chats are late. Those count as one in the badge. */
export function useForYou() {
  const query = useForYouQuery();
  const isLead = useMay(mayManageInbox);
  const { lateCount } = useInboxCountsQuery(
    { status: 'active' },
    { selectFromResult: ({ data }) => ({ lateCount: (isLead && data?.needs?.late) || 0 }) },
  );
  return { query, lateCount, badge: (query.data?.newCount ?? 0) + Math.sign(lateCount) };
}

/** No event tells of a task coming due, so the list is asked for again at that time. */
export function useForYouKeptFresh() {
  const { data, fulfilledTimeStamp, refetch } = useForYouQuery();
  const nextDueAt = data?.nextDueAt;
  useEffect(() => {
    if (!nextDueAt) return;
    const inMs = Math.min(Math.max(Date.parse(nextDueAt) - Date.now(), SOONEST_MS), LATEST_MS);
    const timer = setTimeout(refetch, inMs);
    return () => clearTimeout(timer);
  }, [nextDueAt, fulfilledTimeStamp, refetch]);
}
