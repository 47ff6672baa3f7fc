import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { invalid } from '../../core/errors.js';

// A small young generation and a cap keep a large file's garbage from piling up.
const resourceLimits = { maxOldGenerationSizeMb: 300, maxYoungGenerationSizeMb: 8 };

// One file of each kind at a time, so that a long import holds up no export.
const turns = { write: pLimit(1), readCustomers: pLimit(1) };

/**
 * Runs a job of `thread.js`, so that seconds of parsing or zipping hold up no request. Each part
 * that it sends ahead of its result goes to `onPart`, in order, while the thread works on.
 */
export const inThread = (job, input, onPart) =>
  turns[job](async () => {
    const worker = new Worker(new URL('./thread.js', import.meta.url), {
      workerData: { job, input },
      resourceLimits,
    });
    try {
      for await (const [{ part, result, refusal }] of on(worker, 'message')) {
        if (refusal) throw invalid(refusal.code, refusal.details);
        if (!part) return result;
        await onPart(JSON.parse(part));
      }
    } catch (error) {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? invalid('sheet_too_complex') : error;
    } finally {
      await worker.terminate();
    }
  });
