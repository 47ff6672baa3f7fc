import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { mayManageInbox } from '../../../../rules/permissions.js';
import { useForYouQuery } from '../../redux/endpoints/forYou';
import { useInboxCountsQuery } from '../../redux/endpoints/inboxSettings';
import { selectMe } from '../../redux/session';

const [SOONEST_MS, LATEST_MS] = [2000, 3_600_000];

/** The list, with for a lead how many chats are late. Those count as one in the badge. */
export function useForYou() {
  const query = useForYouQuery();
  const isLead = useSelector((state) =>
    Boolean(selectMe(state) && mayManageInbox(selectMe(state))),
  );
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
