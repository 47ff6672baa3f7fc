import * as z from 'zod';

// 45 seconds by default, which is still inside the minute after which proxies cut an idle socket.
const SLOWER = 3;

/** A device that doubts its socket asks for a heartbeat now. One in a pocket asks for `slow` ones. */
export default function heartbeatFrames({ settings }) {
  return {
    handlers: {
      heartbeat: {
        schema: z.object({ slow: z.boolean().default(false) }),
        handle(client, { slow }) {
          const heartbeatMs = settings.heartbeatMs * (slow ? SLOWER : 1);
          client.beatEvery(heartbeatMs);
          client.send('heartbeat', { heartbeatMs });
        },
      },
    },
  };
}
