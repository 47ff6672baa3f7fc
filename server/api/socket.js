import websocket from '@fastify/websocket';
import { importFolder } from '../core/modules.js';
import { createFeed } from '../services/events/feed.js';
import { open } from './guard.js';
import { attendSocket } from './socketClient.js';
import { createSeats, FRAME_BYTES } from './socketLimits.js';

const CLOSING_MS = 250;

/**
 * Each file of `frames/` exports a function of the context that returns `handlers` by frame type,
 * each `{schema, handle(client, data)}`, and may add `onReady(client)`, `onClose(client)` and `stop()`.
 */
export async function serveSocket(app, context) {
  const modules = await importFolder(new URL('./frames/', import.meta.url));
  const features = modules.map(([, module]) => module.default(context));
  const handlers = new Map(features.flatMap((feature) => Object.entries(feature.handlers)));
  const feed = createFeed(context);
  const shared = {
    context,
    feed,
    features,
    handlers,
    seats: createSeats(),
    finishing: app.finishing,
  };

  await app.register(websocket, { options: { maxPayload: FRAME_BYTES } });
  app.get('/socket', { ...open, websocket: true, schema: { hide: true } }, (socket, request) =>
    attendSocket(socket, request.raw.socket, shared),
  );
  // A dead socket never answers the close, and would hold the server up for half a minute.
  app.addHook('preClose', async () => {
    const cutAll = () => app.websocketServer.clients.forEach((socket) => socket.terminate());
    setTimeout(cutAll, CLOSING_MS).unref();
  });
  app.addHook('onClose', async () => {
    feed.stop();
    await Promise.all(features.map((feature) => feature.stop?.()));
  });
}
