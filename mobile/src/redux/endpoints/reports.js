import { api } from '../api';
import { directRequest, whileShown } from './definitions';

// Just after an upgrade, a report counts the stored history itself.
const TIMEOUT_MS = 60_000;

// Figures are of the moment, and a year of them would crowd the chats out of the device's cache.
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

export const fetchReportSheet = (params) =>
  directRequest({
    url: '/reports/export',
    params,
    responseType: 'arraybuffer',
    timeout: TIMEOUT_MS,
  });
