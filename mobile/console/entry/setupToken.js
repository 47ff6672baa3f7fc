/** From the link that `serve` prints. Read at the start, before the router rewrites the address. */
export const setupToken = new URLSearchParams(window.location.hash.slice(1)).get('setup');
