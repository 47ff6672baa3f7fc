import { ApiError } from '../../core/errors.js';
import { createHealthCheck } from '../../services/installation/health.js';
import { open } from '../guard.js';
import { ok } from '../responses/fields.js';
import { healthSchema } from '../responses/health.js';

export default function healthRoutes(app, context) {
  const check = createHealthCheck(context);

  app.get('/health', { ...open, schema: { response: ok(healthSchema) } }, async () => {
    const problem = await check();
    if (problem) throw new ApiError(503, problem);
    return { status: 'ok' };
  });
}
