import { createSlice } from '@reduxjs/toolkit';

/** What belongs to this device, whoever signs in. `staysConnected` is null until it is answered. */
export const pushDeviceSlice = createSlice({
  name: 'pushDevice',
  initialState: {
    deviceId: null,
    wasAsked: false,
    wasOfferDeclined: false,
    wasRefusalExplained: false,
    isMuted: false,
    staysConnected: null,
    reminded: {},
  },
  reducers: { pushDeviceChanged: (state, { payload }) => ({ ...state, ...payload }) },
  selectors: { selectPushDevice: (state) => state },
});

export const { pushDeviceChanged } = pushDeviceSlice.actions;
export const { selectPushDevice } = pushDeviceSlice.selectors;

export function deviceIdOf(dispatch, getState, { device }) {
  if (!selectPushDevice(getState()).deviceId)
    dispatch(pushDeviceChanged({ deviceId: device.newId() }));
  return selectPushDevice(getState()).deviceId;
}
