import { inSnapshot } from '../../db/snapshot.js';

export async function load(job) {
  await import(job);
}

export default async function read({ settings, orgId, job, input }) {
  const { default: run } = await import(job);
  return inSnapshot(settings, (db) => run({ db, orgId }, input));
}
