import { api } from '../api';

// Figures are of the moment, and a year of them would crowd the chats out of the device's cache.
const whileShown = { keepUnusedDataFor: 0 };
// Just after an upgrade, a report counts the stored history itself.
const TIMEOUT_MS = 60_000;

export const { useReportQuery, usePresentLoadQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.query({
      ...whileShown,
      query: (params) => ({ url: '/reports', params, timeout: TIMEOUT_MS }),
      providesTags: ['inboxSettings'],
    }),
    presentLoad: build.query({
      ...whileShown,
      query: () => '/reports/now',
      providesTags: ['conversation', 'agent'],
    }),
  }),
});

export const fetchReportSheet =
  (params) =>
  (_dispatch, _getState, { http }) =>
    http.request({
      url: '/reports/export',
      params,
      responseType: 'arraybuffer',
      timeout: TIMEOUT_MS,
    });
