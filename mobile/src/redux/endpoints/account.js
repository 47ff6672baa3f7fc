import { api } from '../api';
import { profileReceived } from '../session';
import { directRequest, shortListAt, whileShown } from './definitions';

/** Passwords, keys and codes go straight to the server and back, never through the store. */
export const postSecret = (url, data) => directRequest({ method: 'POST', url, data });

export const changeProfile =
  (config) =>
  async (dispatch, _getState, { http }) =>
    dispatch(profileReceived(await http.request(config))).payload;

// No event announces these, so they are fetched whenever their screen opens.
export const { useDevicesQuery, useTwoStepQuery, useSignOutDeviceMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    devices: build.query({
      ...whileShown,
      ...shortListAt('/me/devices'),
    }),
    twoStep: build.query({ ...whileShown, query: () => '/me/two-step' }),
    /** Without an id, every other device. */
    signOutDevice: build.mutation({
      query: (id) => ({ method: 'DELETE', url: id ? `/me/devices/${id}` : '/me/devices' }),
    }),
  }),
});
