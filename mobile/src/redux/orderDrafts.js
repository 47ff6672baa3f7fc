import { createSlice } from '@reduxjs/toolkit';
import { fromServer } from './serverFrames';

function dropOf(state, customerId) {
  for (const [key, draft] of Object.entries(state.byKey)) {
    if (draft.customerId === customerId) delete state.byKey[key];
  }
}

/**
 * Half-typed orders, each `{customerId, clientId, messageId, values}`. The `clientId` is kept with
 * it, so an order whose answer was lost is not saved twice when its form is opened again.
 */
export const orderDraftsSlice = createSlice({
  name: 'orderDrafts',
  initialState: { byKey: {} },
  reducers: {
    orderDraftChanged(state, { payload: { key, ...draft } }) {
      state.byKey[key] = draft;
    },
    orderDraftDropped(state, { payload: key }) {
      delete state.byKey[key];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(fromServer('customer.erased'), (state, { payload }) => dropOf(state, payload.id))
      .addCase(fromServer('customer.deleted'), (state, { payload }) => {
        if (!payload.intoId) dropOf(state, payload.id);
      }),
  selectors: { selectOrderDraft: (state, key) => state.byKey[key] },
});

export const { orderDraftChanged, orderDraftDropped } = orderDraftsSlice.actions;
export const { selectOrderDraft } = orderDraftsSlice.selectors;
