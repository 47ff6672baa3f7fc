import { api } from '../src/redux/api';
import { listAt, whileShown } from '../src/redux/endpoints/definitions';

// What an administrator sees is fetched when it is shown, and never kept on the device.
const get = (url, providesTags) => ({ ...whileShown, query: () => url, providesTags });

export const {
  useChannelKindsQuery,
  useTeamQuery,
  useAccountsQuery,
  useOwnersQuery,
  useAlertTemplateQuery,
  useBackupQuery,
  useAuditInfiniteQuery,
  useFoundCustomersQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    channelKinds: build.query(get('/admin/channel-kinds')),
    team: build.query(get('/admin/agents', ['agent'])),
    accounts: build.query(get('/admin/channels', ['channel'])),
    owners: build.query({
      ...whileShown,
      query: (id) => `/admin/channels/${id}/owners`,
      providesTags: ['channel'],
    }),
    alertTemplate: build.query({
      ...whileShown,
      query: (id) => `/admin/channels/${id}/alert-template`,
    }),
    backup: build.query(get('/admin/backup')),
    audit: build.infiniteQuery({ ...whileShown, ...listAt('/admin/audit') }),
    foundCustomers: build.query({
      ...whileShown,
      query: (q) => ({ url: '/customers', params: { q, limit: 10 } }),
      providesTags: ['customer'],
    }),
  }),
});
