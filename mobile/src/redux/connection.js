import { createSlice } from '@reduxjs/toolkit';
import { fromServer } from './serverFrames';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { status: 'connecting', cursor: null },
  reducers: {
    connectionLost(state) {
      state.status = 'offline';
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(fromServer('ready'), (_state, { payload }) => ({
        status: 'live',
        cursor: payload.cursor,
      }))
      .addMatcher(
        (action) => action.meta?.cursor,
        (state, { meta }) => {
          state.cursor = meta.cursor;
        },
      ),
  selectors: {
    selectIsLive: (state) => state.status === 'live',
    /** Our server cannot be reached. */
    selectIsOffline: (state) => state.status === 'offline',
    selectCursor: (state) => state.cursor,
  },
});

export const { connectionLost } = connectionSlice.actions;
export const { selectIsLive, selectIsOffline, selectCursor } = connectionSlice.selectors;
