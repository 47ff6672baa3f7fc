// `npm run kills [TIMES]`: the long run of the crash test, on each database that is installed.
import { killUnderLoad } from '../server/test/support/kills.js';
import { startShop } from '../server/test/support/shop.js';
import { findPostgres, startPostgres } from './postgres.js';

const times = Number(process.argv[2] ?? 100);

async function run() {
  const shop = await startShop({ env: { ACCESS_TOKEN_SECONDS: '86400' } });
  return killUnderLoad(shop, times, 600_000).finally(shop.close);
}

const results = { SQLite: await run() };
if (findPostgres()) {
  const cluster = await startPostgres({ durable: true });
  process.env.TEST_POSTGRES_URL = cluster.url;
  results.PostgreSQL = await run().finally(cluster.remove);
}

console.log(`After ${times} kills each:`);
console.table(results);
process.exit(
  Object.values(results).some(({ lost, doubled, disordered }) => lost + doubled + disordered)
    ? 1
    : 0,
);
