import { startPostgres } from '../../../scripts/postgres.js';

export default async function setup(project) {
  const cluster = await startPostgres();
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: cluster.url };
  return cluster.remove;
}
