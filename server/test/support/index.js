import { onTestFinished, test } from 'vitest';
import { startShop } from './shop.js';
import { emptyStorage } from './storage.js';

export { PASSWORD } from './shop.js';
export { until } from './waiting.js';

/** A shop that is closed when the test ends. */
export async function openShop(options) {
  const shop = await startShop(options);
  onTestFinished(shop.close);
  return shop;
}

/** Empty storage that is removed when the test ends. */
export async function openStorage() {
  const storage = await emptyStorage();
  onTestFinished(storage.remove);
  return storage;
}

/** A test that no database can change the outcome of, and so is not run on the second. */
export const testOnce = test.skipIf(process.env.TEST_POSTGRES_URL);
