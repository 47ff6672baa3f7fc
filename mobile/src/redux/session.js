import { createAction, createSlice } from '@reduxjs/toolkit';
import { fromServer, isNewer } from './serverFrames';

/** Clears everything loaded from the server. */
export const cacheWiped = createAction('device/cacheWiped');
/** Clears what the agent wrote and has not sent: drafts and the send queue. */
export const writingWiped = createAction('device/writingWiped');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { agent: null, organization: null, lastAgentId: null, notice: null },
  reducers: {
    signedIn(state, { payload: { agent, organization } }) {
      Object.assign(state, { agent, organization, lastAgentId: agent.id, notice: null });
    },
    /** The payload is the code of what Sign-in should say, if anything. */
    signInEnded(state, { payload: notice = null }) {
      Object.assign(state, { agent: null, notice });
    },
  },
  extraReducers: (builder) =>
    builder.addCase(fromServer('agent.updated'), (state, { payload: agent }) => {
      if (agent.id === state.agent?.id && isNewer(agent, state.agent)) state.agent = agent;
    }),
  selectors: {
    selectMe: (state) => state.agent,
    selectOrganization: (state) => state.organization,
    selectSignInNotice: (state) => state.notice,
  },
});

export const { signedIn, signInEnded } = sessionSlice.actions;
export const { selectMe, selectOrganization, selectSignInNotice } = sessionSlice.selectors;
