import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import { ApiError } from '../core/errors.js';
import { open } from './guard.js';

const root = fileURLToPath(new URL('../../web/', import.meta.url));
// Bundles and assets carry a hash of their content in their name.
const FOR_EVER = { maxAge: '1y', immutable: true };
// These tags come from size and time, which two releases of one file can share.
const ALWAYS_FRESH = { etag: false, lastModified: false };
const LOOSE_FILES = [
  ...['favicon.ico', 'icon.png', 'notification-icon.png', 'manifest.webmanifest'],
  ...['service-worker.js', 'notifications.js'],
];

export const hasWebBuild = () => existsSync(`${root}index.html`);

export async function serveWebApp(app) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await app.register(files, { root, serve: false, preCompressed: true, suppressWarning: true });

  const page = { ...open, schema: { hide: true } };
  for (const path of ['/', '/app'])
    app.get(path, page, (_request, reply) => reply.redirect('/app/'));

  app.get('/app/*', page, (request, reply) => {
    const path = request.params['*'];
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, FOR_EVER);
    if (!hasWebBuild()) throw new ApiError(404, 'no_web_build');
    // Any other address is a screen of the app.
    return reply.sendFile(LOOSE_FILES.includes(path) ? path : 'index.html', ALWAYS_FRESH);
  });

  app.get('/console', page, (_request, reply) => reply.redirect('/console/'));

  app.get('/console/*', page, (request, reply) => {
    const path = request.params['*'];
    if (path.startsWith('_expo/')) return reply.sendFile(path, `${root}console`, FOR_EVER);
    if (!hasWebBuild()) throw new ApiError(404, 'no_web_build');
    return reply.sendFile('console/index.html', ALWAYS_FRESH);
  });
}
