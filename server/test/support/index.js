import { onTestFinished } from 'vitest';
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
