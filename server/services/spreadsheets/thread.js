import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '../../core/errors.js';

// Parts wait their turn as text, which takes a fraction of the memory.
const sendPart = (part) => parentPort.postMessage({ part: JSON.stringify(part) });

async function readCustomers({ batchSize, ...file }) {
  const { columns, rows } = await (await import('./customerRows.js')).readCustomerRows(file);
  const batch = [];
  for (const row of rows) if (batch.push(row) === batchSize) sendPart(batch.splice(0));
  if (batch.length > 0) sendPart(batch);
  return columns;
}

const jobs = {
  write: async (input) => (await import('./sheetBytes.js')).sheetBytes(input),
  readCustomers,
};

try {
  parentPort.postMessage({ result: await jobs[workerData.job](workerData.input) });
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  parentPort.postMessage({ refusal: { code: error.code, details: error.details } });
}
