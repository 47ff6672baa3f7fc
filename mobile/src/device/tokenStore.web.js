/** A browser's refresh token is an HttpOnly cookie, so there is nothing for scripts to keep. */
export const tokenStore = {
  usesCookie: true,
  read: async () => null,
  write: async () => {},
  clear: async () => {},
};
