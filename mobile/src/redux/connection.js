import { createSlice } from '@reduxjs/toolkit';
import { fromServer } from './serverFrames';
import { cacheWiped } from './session';

/**
 * `status` is `connecting`, `live`, `polling` (the server answers, but not on a socket) or
 * `offline`. Everything held is up to date as of `cursor`. `wipes` tells one cache from the next.
 */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { status: 'connecting', cursor: null, wipes: 0 },
  reducers: {
    socketClosed(state) {
      state.status = 'connecting';
    },
    connectionLost(state) {
      state.status = 'offline';
    },
    cursorFound(state, { payload: cursor }) {
      state.cursor ??= cursor;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheWiped, (state) => {
        state.cursor = null;
        state.wipes += 1;
      })
      .addCase(fromServer('ready'), (state, { payload: { cursor, isPolled } }) => {
        state.status = isPolled && state.status !== 'live' ? 'polling' : 'live';
        state.cursor = Math.max(state.cursor, cursor);
      })
      .addMatcher(
        (action) => action.meta?.cursor,
        (state, { meta }) => {
          state.cursor = meta.cursor;
        },
      ),
  selectors: {
    /** The socket is open. */
    selectIsLive: (state) => state.status === 'live',
    /** The server answers, on the socket or not, and the device has caught up. */
    selectIsConnected: (state) => state.status === 'live' || state.status === 'polling',
    /** Our server cannot be reached. */
    selectIsOffline: (state) => state.status === 'offline',
    selectCursor: (state) => state.cursor,
    selectWipes: (state) => state.wipes,
  },
});

export const { socketClosed, connectionLost, cursorFound } = connectionSlice.actions;
export const { selectIsLive, selectIsConnected, selectIsOffline, selectCursor, selectWipes } =
  connectionSlice.selectors;
