/** Each frame from the socket is dispatched as an action, so any slice can follow it. */
export const fromServer = (frameType) => `server/${frameType}`;

export const frameAction = ({ type, data, cursor }) => ({
  type: fromServer(type),
  payload: data,
  meta: { cursor },
});

/** Responses and events can cross on the way, so an older copy never replaces a newer one. */
export const isNewer = (record, held) => !held || record.version > held.version;
