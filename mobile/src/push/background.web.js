/** A tab keeps its socket for as long as it is open, and nothing runs once it is closed. */
export const background = {
  canStayConnected: false,
  onCatchUp: () => {},
  setCatchingUp: async () => {},
  setStayingConnected: async () => {},
  obstacles: async () => [],
};
