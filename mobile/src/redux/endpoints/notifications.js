import { api } from '../api';
import { frameAction } from '../serverFrames';
import { shortListAt } from './definitions';

export const {
  useSaveNotificationsMutation,
  useAlertsQuery,
  useTeamReachQuery,
  useSendTestAlertMutation,
  useAlertCodeMutation,
  useUnlinkAlertsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    saveNotifications: build.mutation({
      async queryFn(data, { dispatch }, _options, request) {
        const answer = await request({ method: 'PATCH', url: '/me/notifications', data });
        // The switch must not jump back while the event is still on its way.
        if (answer.data) dispatch(frameAction({ type: 'agent.updated', data: answer.data }));
        return answer;
      },
    }),
    alerts: build.query({ query: () => '/me/alerts', providesTags: ['agent', 'channel'] }),
    teamReach: build.query(shortListAt('/agents/reach', ['agent', 'channel'])),
    alertCode: build.mutation({
      query: (data) => ({ method: 'POST', url: '/me/alerts/code', data }),
    }),
    sendTestAlert: build.mutation({ query: () => ({ method: 'POST', url: '/me/alerts/test' }) }),
    unlinkAlerts: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me/alerts' }),
      invalidatesTags: ['agent'],
    }),
  }),
});

/** A call that no screen waits for. It resolves to null if it fails. */
const unattended =
  (request) =>
  (_dispatch, _getState, { http }) =>
    http.request(request).catch(() => null);

export const acknowledge = (data) =>
  unattended({ method: 'POST', url: '/me/notifications/seen', data });

/** Tells whether the server has it. */
export const reportDevice = (data) => async (dispatch) =>
  (await dispatch(unattended({ method: 'PATCH', url: '/me/alerts', data }))) !== null;

export const fetchReminders = () => async (dispatch) =>
  (await dispatch(unattended({ url: '/me/reminders' })))?.items;
