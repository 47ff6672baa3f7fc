import { api } from '../api';
import { frameAction } from '../serverFrames';

export const {
  useSaveNotificationsMutation,
  useTelegramAlertsQuery,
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
    telegramAlerts: build.query({
      query: () => '/me/telegram-alerts',
      providesTags: ['agent', 'channel'],
    }),
    alertCode: build.mutation({
      query: (language) => ({
        method: 'POST',
        url: '/me/telegram-alerts/code',
        data: { language },
      }),
    }),
    unlinkAlerts: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me/telegram-alerts' }),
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

export const fetchReminders = () => async (dispatch) =>
  (await dispatch(unattended({ url: '/me/reminders' })))?.items;
