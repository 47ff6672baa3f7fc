import { ApiError } from '../core/errors.js';

export const FRAME_BYTES = 64 * 1024;
export const FRAMES_AT_ONCE = 1200;
const FRAMES_A_SECOND = 40;
/** Frames waiting to be handled, past which the socket is not read until they are. */
export const WAITING_FRAMES = 32;
/** Bytes waiting to go out, past which a socket is dropped, to return and catch up at its own pace. */
export const UNSENT_BYTES = 8 * 1024 * 1024;
export const SOCKETS_PER_SIGN_IN = 100;

/** One socket's allowance. The function it returns spends a frame of it, or refuses. */
export function createAllowance() {
  let left = FRAMES_AT_ONCE;
  let countedAt = performance.now();

  return () => {
    const now = performance.now();
    left = Math.min(FRAMES_AT_ONCE, left + ((now - countedAt) * FRAMES_A_SECOND) / 1000);
    countedAt = now;
    if (left < 1) throw new ApiError(429, 'too_many_frames', { retryAfter: 1 });
    left -= 1;
  };
}

/** Counts each sign-in's sockets. Past the limit the oldest goes, being the likeliest to be dead. */
export function createSeats() {
  const bySignIn = new Map();

  return {
    take(signInId, socket) {
      const sockets = bySignIn.get(signInId) ?? new Set();
      bySignIn.set(signInId, sockets.add(socket));
      socket.once('close', () => {
        if (sockets.delete(socket) && sockets.size === 0) bySignIn.delete(signInId);
      });

      if (sockets.size <= SOCKETS_PER_SIGN_IN) return;
      const [oldest] = sockets;
      sockets.delete(oldest);
      oldest.close(4429, 'too_many_sockets');
    },
  };
}
