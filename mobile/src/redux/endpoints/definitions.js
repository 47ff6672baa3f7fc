// The shapes of endpoint that several subjects share.
import { byCursor } from '../api';

/** The answer is dropped with its screen, and never saved on the device. */
export const whileShown = { keepUnusedDataFor: 0 };

/** A list that comes whole, as its items. */
export const shortListAt = (url, providesTags) => ({
  query: () => url,
  transformResponse: ({ items }) => items,
  providesTags,
});

export const listAt = (url, providesTags) => ({
  infiniteQueryOptions: byCursor,
  query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
  providesTags,
});

export const oneAt = (url, providesTags) => ({
  query: (id) => `${url}/${encodeURIComponent(id)}`,
  providesTags,
});

/** Changes the record when given its `id`, and creates one otherwise. */
export const saveAt = (url, invalidatesTags) => ({
  query: ({ id, ...data }) =>
    id ? { method: 'PATCH', url: `${url}/${id}`, data } : { method: 'POST', url, data },
  invalidatesTags,
});

/** Reading, saving and deleting for a short list that leads keep. */
export const keptList = (build, path, tag) => ({
  list: build.query(shortListAt(path, [tag])),
  save: build.mutation({
    query: ({ id, ...data }) =>
      id ? { method: 'PUT', url: `${path}/${id}`, data } : { method: 'POST', url: path, data },
    invalidatesTags: [tag],
  }),
  remove: build.mutation({
    query: (id) => ({ method: 'DELETE', url: `${path}/${id}` }),
    invalidatesTags: [tag],
  }),
});

/** A call whose body and answer pass through no state, as secrets and files must not. */
export const directRequest =
  (config) =>
  (_dispatch, _getState, { http }) =>
    http.request(config);
