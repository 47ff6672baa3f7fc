import { api } from './api';

/** The rows of an infinite query's data. */
export const rowsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];

/** A record as one of the cached lists of `endpoint` has it. */
export const selectListed = (state, endpoint, id) =>
  api.util
    .selectCachedArgsForQuery(state, endpoint)
    .flatMap((filters) => rowsOf(api.endpoints[endpoint].select(filters)(state).data))
    .find((record) => record.id === id);

/**
 * `PagedList`'s `query` and `data` for a filtered list. Until the server answers, and when it
 * cannot, the rows of the `whole` list that `fits` accepts stand in.
 */
export function narrowedList(narrowed, whole, fits) {
  const data = narrowed.currentData ?? whole.currentData;
  return {
    query: narrowed.isError ? { ...narrowed, currentData: data } : narrowed,
    data: rowsOf(data).filter(fits),
  };
}
