import { createAction, createSlice } from '@reduxjs/toolkit';
import { fromServer, isNewer } from './serverFrames';

/** Clears everything loaded from the server. */
export const cacheWiped = createAction('device/cacheWiped');
/** Clears what the agent wrote and has not sent: drafts and the send queue. */
export const unsentCleared = createAction('device/unsentCleared');

function takeAgent(state, agent) {
  if (agent.id === state.agent?.id && isNewer(agent, state.agent)) state.agent = agent;
}

/**
 * `agent` is set only while a sign-in opens the whole app; until then `nextStep` names what the
 * server wants first. `signOut` is what ends the sign-in, and opens nothing.
 */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    agent: null,
    organization: null,
    nextStep: null,
    email: null,
    lastAgentId: null,
    notice: null,
    deviceKey: null,
    signOut: null,
    unfinishedSignOuts: [],
    codesOwedTo: null,
  },
  reducers: {
    signInGranted(state, { payload: { deviceKey, signOut } }) {
      Object.assign(state, { deviceKey, signOut });
    },
    signedIn(state, { payload: { agent, organization, nextStep = null } }) {
      Object.assign(state, {
        agent: nextStep ? null : agent,
        organization,
        nextStep,
        email: agent.email,
        lastAgentId: agent.id,
        notice: null,
      });
    },
    nextStepChanged(state, { payload: nextStep }) {
      state.nextStep = nextStep;
    },
    recoveryCodesOwed(state) {
      state.codesOwedTo = state.lastAgentId;
    },
    recoveryCodesSettled(state) {
      state.codesOwedTo = null;
    },
    profileReceived(state, { payload: { organization, ...agent } }) {
      takeAgent(state, agent);
      if (organization) state.organization = organization;
    },
    /** The payload is the code of the server's refusal; without one, the agent chose to leave. */
    signInEnded(state, { payload: notice = null }) {
      if (!notice && state.signOut) state.unfinishedSignOuts.push(state.signOut);
      if (notice !== 'sign_in_required') state.email = null;
      Object.assign(state, { agent: null, nextStep: null, signOut: null, notice });
    },
    signOutFinished(state, { payload: signOutKey }) {
      state.unfinishedSignOuts = state.unfinishedSignOuts.filter(({ key }) => key !== signOutKey);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(fromServer('agent.updated'), (state, { payload }) => takeAgent(state, payload))
      .addCase(fromServer('organization.updated'), (state, { payload }) => {
        state.organization = payload;
      }),
  selectors: {
    selectMe: (state) => state.agent,
    selectOrganization: (state) => state.organization,
    selectNextStep: (state) => state.nextStep,
    /** Of whoever is signed in, or whose sign-in has just expired. */
    selectEmail: (state) => state.email,
    /** The server may have issued recovery codes that this agent has not saved. */
    selectAreCodesOwed: (state) =>
      Boolean(state.codesOwedTo) && state.codesOwedTo === state.lastAgentId,
    selectSignInNotice: (state) => state.notice,
    selectUnfinishedSignOuts: (state) => state.unfinishedSignOuts,
  },
});

export const {
  signInGranted,
  signedIn,
  profileReceived,
  signInEnded,
  signOutFinished,
  nextStepChanged,
  recoveryCodesOwed,
  recoveryCodesSettled,
} = sessionSlice.actions;
export const {
  selectMe,
  selectOrganization,
  selectNextStep,
  selectEmail,
  selectAreCodesOwed,
  selectSignInNotice,
  selectUnfinishedSignOuts,
} = sessionSlice.selectors;
