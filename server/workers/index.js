import { importFolder } from '../core/modules.js';

/** Starts every job of `jobs/`. Each exports a function of the context that returns a `{stop}`, or a list of them. */
export async function startWorkers(context) {
  const jobs = await importFolder(new URL('./jobs/', import.meta.url));
  const started = jobs.flatMap(([, job]) => job.default(context));
  return { stop: () => Promise.all(started.map((job) => job.stop())) };
}
