export const serverUrl = () => window.location.origin;

/** A page talks only to the server that it came from. */
export const chooseServer = null;
