import * as z from 'zod';

/** A device that doubts its socket asks for a heartbeat ahead of the next one due. */
export default function heartbeatFrames() {
  return {
    handlers: {
      heartbeat: { schema: z.object({}), handle: (client) => client.send('heartbeat') },
    },
  };
}
