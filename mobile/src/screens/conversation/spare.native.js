/** A phone slides a chat in, and keeps no spare. See `spare.web.js`. */
export const usingSpareChat = undefined;

export function useSpareChat() {}
