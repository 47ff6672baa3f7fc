// `npm run openapi`: writes docs/openapi.json. A test fails while that file is out of date.
import { writeFileSync } from 'node:fs';
import { startShop } from '../server/test/support/shop.js';
import { describeApi, openApiFile } from './openapi.js';

const shop = await startShop();
writeFileSync(openApiFile, `${JSON.stringify(await describeApi(shop.server.context), null, 2)}\n`);
await shop.close();
