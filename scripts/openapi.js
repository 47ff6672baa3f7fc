import { readFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import swagger from '@fastify/swagger';
import * as z from 'zod';
import { buildApp } from '../server/api/app.js';

export const openApiFile = new URL('../docs/openapi.json', import.meta.url);

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));

const frame = {
  openapi: '3.1.0',
  info: {
    title: 'Team Inbox',
    version,
    description: 'Socket frames are described in api.md.',
  },
  components: {
    securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    schemas: {
      Error: {
        type: 'object',
        required: ['code', 'message'],
        properties: { code: { type: 'string' }, message: { type: 'string' } },
      },
    },
  },
};

const asJson = (schema) => ({ content: { 'application/json': { schema } } });
const errorResponse = {
  description: 'An error',
  ...asJson({ $ref: '#/components/schemas/Error' }),
};

/** Describes a route's answers, and adds the records that they name to `schemas`. */
function describeResponses(response, schemas) {
  const described = Object.entries(response).map(([status, schema]) => {
    const description = STATUS_CODES[status];
    if (schema instanceof z.ZodUndefined) return [status, { description }];
    const text = JSON.stringify(z.toJSONSchema(z.array(schema)), withoutImpliedBounds);
    const { items, $defs } = JSON.parse(text.replaceAll('#/$defs/', '#/components/schemas/'));
    Object.assign(schemas, $defs);
    return [status, { description, ...asJson(items) }];
  });
  return { ...Object.fromEntries(described), default: errorResponse };
}

/** Leaves out what a `format` or the type `integer` already says. */
function withoutImpliedBounds(key, value) {
  const isImplied = key === 'pattern' ? this.format : Math.abs(value) === Number.MAX_SAFE_INTEGER;
  return isImplied ? undefined : value;
}

/** A list whose length is checked before its items says what they are only in its second step. */
function describeItems({ zodSchema, jsonSchema }) {
  const { type, out } = zodSchema._zod.def;
  if (type === 'pipe' && out instanceof z.ZodArray)
    jsonSchema.items = jsonSchemaOf('body', out.element);
}

function jsonSchemaOf(part, schema) {
  // A query's values arrive as text, so what they are read as says more.
  const io = part === 'querystring' ? 'output' : 'input';
  const { $schema, ...json } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override: describeItems,
  });
  const required = json.required?.filter(
    (name) => !schema.shape?.[name].safeParse(undefined).success,
  );
  return { ...json, required };
}

function describeRoute({ schema = {}, url, route }) {
  const inputs = ['params', 'querystring', 'body'].filter((part) => schema[part]);
  return {
    url,
    schema: {
      hide: schema.hide,
      tags: [url.split('/')[1]],
      security: route.config?.isOpen ? [] : [{ bearer: [] }],
      ...Object.fromEntries(inputs.map((part) => [part, jsonSchemaOf(part, schema[part])])),
    },
  };
}

/** The OpenAPI document, made from the routes' own schemas. */
export async function describeApi(context) {
  const responses = new Map();
  function transform(declared) {
    const { route, url, schema } = declared;
    const path = url.replace(/:(\w+)/g, '{$1}');
    responses.set(`${route.method} ${path}`.toLowerCase(), schema?.response ?? {});
    return describeRoute(declared);
  }
  const beforeRoutes = (app) => app.register(swagger, { openapi: frame, transform });
  const app = await buildApp(context, { beforeRoutes });
  await app.ready();
  const document = JSON.parse(JSON.stringify(app.swagger()));
  await app.close();

  for (const [path, operations] of Object.entries(document.paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const response = responses.get(`${method} ${path}`.toLowerCase());
      operation.responses = describeResponses(response, document.components.schemas);
    }
  }
  return document;
}
