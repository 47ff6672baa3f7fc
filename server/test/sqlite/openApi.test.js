import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { describeApi, openApiFile } from '../../../scripts/openapi.js';
import { openShop } from '../support/index.js';

test('docs/openapi.json is what the routes declare (npm run openapi writes it)', async () => {
  const document = await describeApi((await openShop()).server.context);

  expect(
    document.paths['/orders'].post.requestBody.content['application/json'].schema.required,
  ).toContain('customerId');
  expect(document.paths['/auth/login'].post.security).toEqual([]);
  expect(JSON.parse(readFileSync(openApiFile))).toEqual(document);
});

test('every route declares what it answers', async () => {
  const { paths } = await describeApi((await openShop()).server.context);

  const undeclared = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, { responses }]) => Object.keys(responses).length === 1)
      .map(([method]) => `${method} ${path}`),
  );
  expect(undeclared).toEqual([]);
});
