// Loaded before every server test: holds each answer against its route's response schema.
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { afterAll, afterEach, expect } from 'vitest';
import * as z from 'zod';

const breaches = [];

function breachOf({ routeOptions }, reply, payload) {
  const declared = routeOptions.schema?.response;
  if (!declared || reply.statusCode >= 300 || reply.statusCode === 206) return null;
  const schema = declared[reply.statusCode];
  if (!schema) return `status ${reply.statusCode} is not declared`;
  const isJson = reply.getHeader('content-type')?.startsWith('application/json');
  const { error } = schema.safeParse(isJson ? JSON.parse(payload) : undefined);
  return error && z.prettifyError(error);
}

const watch = ({ fastify }) =>
  fastify.addHook('onSend', (request, reply, payload, done) => {
    const breach = request.method !== 'HEAD' && breachOf(request, reply, payload);
    if (breach) breaches.push(`${request.method} ${request.routeOptions.url}: ${breach}`);
    done();
  });

subscribe('fastify.initialization', watch);
afterAll(() => unsubscribe('fastify.initialization', watch));

afterEach(() => expect([...new Set(breaches.splice(0))], 'answers off their schema').toEqual([]));
