import { createSlice } from '@reduxjs/toolkit';

export const FIRST_FILTERS = {
  view: 'all',
  status: 'active',
  sort: 'latest',
  needs: undefined,
  channel: undefined,
  labelId: undefined,
  assigneeId: undefined,
};

export const inboxFiltersSlice = createSlice({
  name: 'inboxFilters',
  initialState: { chosen: FIRST_FILTERS },
  reducers: {
    filtersChanged(state, { payload }) {
      // One agent's chats are a part of All, so each of these choices undoes the other.
      if (payload.view) state.chosen.assigneeId = undefined;
      if (payload.assigneeId) state.chosen.view = 'all';
      Object.assign(state.chosen, payload);
    },
  },
  selectors: { selectInboxFilters: (state) => state.chosen },
});

export const { filtersChanged } = inboxFiltersSlice.actions;
export const { selectInboxFilters } = inboxFiltersSlice.selectors;
