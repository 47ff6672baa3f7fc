import { createSlice, original } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { api } from '../api';
import { mentionsAny, recordsErased } from '../erased';

const MAX_QUERIES = 200;
const MAX_PAGES = 4;

/**
 * The last good answer to each query, as `{key, data, savedAt}` with the most recently used first.
 * RTK Query forgets an answer that is stale or unused; offline it is all there is to show.
 */
export const savedQueriesSlice = createSlice({
  name: 'savedQueries',
  initialState: { answers: [] },
  reducers: {
    answersSaved(state, { payload: { inUse, gone } }) {
      const replaced = new Set([...gone, ...inUse.map(({ key }) => key)]);
      const others = original(state).answers.filter(({ key }) => !replaced.has(key));
      return { answers: [...inUse, ...others].slice(0, MAX_QUERIES) };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsErased, (state, { payload: ids }) => ({
      answers: original(state).answers.filter((one) => !mentionsAny(JSON.stringify(one), ids)),
    })),
  selectors: {
    selectSaved: (state, key) => state.answers.find((answer) => answer.key === key),
    selectHasSaved: (state, endpoint) =>
      state.answers.some(({ key }) => key.startsWith(`${endpoint}(`)),
  },
});

const { answersSaved } = savedQueriesSlice.actions;
const { selectSaved } = savedQueriesSlice.selectors;
export const { selectHasSaved } = savedQueriesSlice.selectors;

function asAnswer(key, data, saved) {
  const kept = data.pageParams
    ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
    : data;
  const isSame = kept.pages ? shallowEqual(kept.pages, saved?.data.pages) : kept === saved?.data;
  return isSame ? saved : { key, data: kept, savedAt: Date.now() };
}

/** Not a search, nor an endpoint that is kept only `whileShown`. */
function isWorthSaving({ endpointName, originalArgs }) {
  let keptFor;
  const read = (definition) => (keptFor = definition.keepUnusedDataFor);
  api.enhanceEndpoints({ endpoints: { [endpointName]: read } });
  return keptFor !== 0 && !originalArgs?.q;
}

/** Saves each query's answer, and shows it while that query next loads or fails. */
export function saveQueries({ dispatch, getState }, { listeners: { startListening } }) {
  startListening({
    predicate: (_action, state, before) => state.api.queries !== before.api.queries,
    effect() {
      const state = getState();
      const [inUse, gone] = [[], []];
      for (const [key, query] of Object.entries(state.api.queries)) {
        const { data, error } = query;
        const saved = selectSaved(state, key);
        const isGone = error?.status === 403 || error?.status === 404;
        if (isGone && saved) gone.push(key);
        if (!isGone && data && isWorthSaving(query)) inUse.push(asAnswer(key, data, saved));
      }
      const isNews = (answer) => answer !== selectSaved(state, answer.key);
      if (gone.length > 0 || inUse.some(isNews)) dispatch(answersSaved({ inUse, gone }));
    },
  });

  startListening({
    predicate: (action) => api.endpoints[action.meta?.arg?.endpointName]?.matchPending(action),
    effect({ meta: { arg } }) {
      const saved = selectSaved(getState(), arg.queryCacheKey);
      if (!saved || getState().api.queries[arg.queryCacheKey]?.data !== undefined) return;
      // An upsert would mark the query as answered while its request is still under way.
      const patch = { op: 'replace', path: [], value: saved.data };
      dispatch(api.util.patchQueryData(arg.endpointName, arg.originalArgs, [patch]));
    },
  });
}
