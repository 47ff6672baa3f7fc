import { open } from '../guard.js';

export default function healthRoutes(app) {
  app.get('/health', open, () => ({ status: 'ok' }));
}
