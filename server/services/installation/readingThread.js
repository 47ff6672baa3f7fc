import { inSnapshot } from '../../db/snapshot.js';

export default async function read({ settings, orgId, job, input }) {
  const { default: run } = await import(job);
  return inSnapshot(settings, (db) => run({ db, orgId }, input));
}
