import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '../../core/errors.js';

const jobs = {
  write: async (input) => (await import('./sheetBytes.js')).sheetBytes(input),
  readCustomers: async (input) => (await import('./customerRows.js')).readCustomerRows(input),
};

try {
  parentPort.postMessage({ result: await jobs[workerData.job](workerData.input) });
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  parentPort.postMessage({ refusal: { code: error.code, details: error.details } });
}
