import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import * as z from 'zod';
import { importFolder } from '../../core/modules.js';
import { startShop } from './shop.js';

const FRAMES = new URL('../../api/frames/', import.meta.url);

async function frameHandlers(context) {
  const features = (await importFolder(FRAMES)).map(([, module]) => module.default(context));
  await Promise.all(features.map((feature) => feature.stop?.()));
  return features.flatMap((feature) => Object.entries(feature.handlers));
}

/** A shop, with every route and frame that its server has, as the server itself declares them. */
export async function startShopWithRoutes(options) {
  const declared = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', (route) => void declared.push({ fastify, route }));
  subscribe('fastify.initialization', watch);
  const shop = await startShop(options).finally(() => unsubscribe('fastify.initialization', watch));

  const routes = declared
    .filter(({ fastify, route }) => fastify === shop.server.app && route.method !== 'HEAD')
    .flatMap(({ route: { method: methods, url, config, schema } }) =>
      [methods].flat().map((method) => ({
        name: `${method} ${url}`,
        method,
        url,
        isOpen: Boolean(config?.isOpen),
        schemas: [schema?.querystring, schema?.body].filter(Boolean),
      })),
    );
  const frames = (await frameHandlers(shop.server.context)).map(([name, { schema }]) => ({
    name,
    schemas: [schema],
  }));
  return { shop, routes, frames };
}

/** The names of all the fields of a zod schema, however deep. */
export function fieldsOf(schema) {
  const names = [];
  z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    override: ({ jsonSchema }) => names.push(...Object.keys(jsonSchema.properties ?? {})),
  });
  return names;
}

/** Every stored row of an organization, as text by table. */
export async function rowsOf({ server }, { id }) {
  const { db } = server.context.store.installation();
  const rows = {};
  for (const { name, columns } of await db.introspection.getTables()) {
    if (!columns.some((column) => column.name === 'orgId')) continue;
    const found = await db.selectFrom(name).selectAll().where('orgId', '=', id).execute();
    rows[name] = found.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
}
