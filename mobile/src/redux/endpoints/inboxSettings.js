import { api } from '../api';

export const { useInboxSettingsQuery, useSaveInboxSettingsMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    inboxSettings: build.query({
      query: () => '/inbox-settings',
      providesTags: ['inboxSettings'],
    }),
    saveInboxSettings: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/inbox-settings', data }),
      invalidatesTags: ['inboxSettings'],
    }),
  }),
});
