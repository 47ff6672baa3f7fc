import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { invalid } from '../../core/errors.js';

// A small young generation and a cap keep a large file's garbage from piling up.
const resourceLimits = { maxOldGenerationSizeMb: 300, maxYoungGenerationSizeMb: 8 };

const oneAtATime = pLimit(1);

/** Runs a job of `thread.js`, so that seconds of parsing or zipping hold up no request. */
export const inThread = (job, input) =>
  oneAtATime(async () => {
    const worker = new Worker(new URL('./thread.js', import.meta.url), {
      workerData: { job, input },
      resourceLimits,
    });
    try {
      const [{ result, refusal }] = await once(worker, 'message');
      if (refusal) throw invalid(refusal.code, refusal.details);
      return result;
    } catch (error) {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? invalid('sheet_too_complex') : error;
    } finally {
      await worker.terminate();
    }
  });
