import { createApi } from '@reduxjs/toolkit/query/react';
import { selectWipes } from './connection';

async function overAxios(config, { extra: { http, link }, getState, type }) {
  const isQuery = type === 'query';
  try {
    if (isQuery) await link.findCursor();
    const wipes = selectWipes(getState());
    const data = await http.request(typeof config === 'string' ? { url: config } : config);
    link.noteOutcome();
    // What was asked for before a sign-out or a reset must not enter the cache that follows it.
    const isLate = isQuery && wipes !== selectWipes(getState());
    return isLate ? { error: { status: 0, code: 'unreachable' } } : { data: data ?? null };
  } catch (error) {
    link.noteOutcome(error);
    return { error };
  }
}

/** A query that provides the tag `order` is fetched again on any `order.…` event, and so on. */
export const liveTags = [
  'agent',
  'board',
  'channel',
  'conversation',
  'customer',
  'deal',
  'forYou',
  'inboxSettings',
  'label',
  'order',
  'orderSettings',
  'savedReply',
  'task',
];

/** `inSlice` marks a query whose records live in a slice, which the events feed directly. */
export const allTags = [...liveTags, 'inSlice'];

/** The one API. Each file of `endpoints/` adds its area, with axios request options as queries. */
export const api = createApi({ baseQuery: overAxios, tagTypes: allTags, endpoints: () => ({}) });

/** Options for an infinite query over the server's `{items, nextCursor}` pages. */
export const byCursor = { initialPageParam: '', getNextPageParam: (page) => page.nextCursor };
