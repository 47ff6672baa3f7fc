import { readFileSync } from 'node:fs';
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
    description: 'Records and socket frames are described in api.md.',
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

const responses = {
  '2XX': { description: 'The record, the page of records, or no content' },
  default: {
    description: 'A refusal',
    content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
  },
};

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
  const beforeRoutes = (app) => app.register(swagger, { openapi: frame, transform: describeRoute });
  const app = await buildApp(context, { beforeRoutes });
  await app.ready();
  const document = JSON.parse(JSON.stringify(app.swagger()));
  await app.close();

  for (const operation of Object.values(document.paths).flatMap(Object.values))
    operation.responses = responses;
  return document;
}
