import { SHOULD_AUTOBATCH } from '@reduxjs/toolkit';

/** Each frame from the server is dispatched as an action, so any slice can follow it. */
export const fromServer = (frameType) => `server/${frameType}`;

/**
 * `isCatchUp` marks what happened while the device was away; a `ready` frame follows the last of
 * it. Events that arrive together are drawn together.
 */
export const frameAction = ({ type, data, cursor }, isCatchUp = false) => ({
  type: fromServer(type),
  payload: data,
  meta: { cursor, isCatchUp, receivedAt: Date.now(), [SHOULD_AUTOBATCH]: cursor !== undefined },
});

/** Responses and events can cross on the way, so an older copy never replaces a newer one. */
export const isNewer = (record, existing) => !existing || record.version > existing.version;
