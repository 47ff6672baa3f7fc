import { open } from '../guard.js';
import { ok } from '../responses/fields.js';
import { healthSchema } from '../responses/health.js';

export default function healthRoutes(app) {
  app.get('/health', { ...open, schema: { response: ok(healthSchema) } }, () => ({ status: 'ok' }));
}
