import fc from 'fast-check';
import { expect, test } from 'vitest';
import { channelKinds } from '../../../rules/channels.js';
import { platforms } from '../../../simulator/platforms/index.js';
import { samples } from '../../../simulator/samples.js';
import { channels } from '../../channels/index.js';
import { openShop } from '../support/index.js';
import { pdf } from '../support/messages.js';

const SEED = 20270106;

const junk = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    [],
    {},
    [null],
    -1,
    1e308,
    '\0',
    '\ud83d',
    '__proto__',
    'constructor',
  ),
  fc.constant('x'.repeat(5000)),
  fc.jsonValue({ maxDepth: 2 }),
);

/** A body of every kind and event that the simulator has for this customer's platform. */
async function soundBodies(kind, customer) {
  const written = platforms[kind].kinds.map((name) => samples[name]?.() ?? { file: pdf });
  const bodies = (await Promise.all(written)).map(customer.compose);
  bodies.push(customer.compose({ text: 'Hello', quoteId: customer.latest().id }));
  const message = { ...customer.latest(), reaction: '👍' };
  const events = [
    ...['reactionEvent', 'editEvent', 'deletionEvent'].map((name) => [name, message, message.at]),
    ...['echoEvent', 'sentEvent'].map((name) => [name, { ...message, id: name }]),
    ...['read', 'delivered', 'failed'].map((status) => ['receiptEvent', message, status]),
    ['changeNumber', '+84907654321', message.at],
  ].filter(([name]) => name in platforms[kind]);
  return [...bodies, ...events.map((event) => customer.eventOf(...event))].filter(Boolean);
}

const pathsIn = (value) =>
  Object.entries(value instanceof Object ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);

/** Replaces one value anywhere in a body, also within TikTok's JSON in a string. */
function mangle(body, [place, replacement]) {
  if (typeof body.content === 'string' && body.content.startsWith('{"') && place % 8 > 0)
    return {
      ...body,
      content: JSON.stringify(mangle(JSON.parse(body.content), [place >> 3, replacement])),
    };
  const copy = structuredClone(body);
  const paths = pathsIn(copy);
  const path = paths[place % paths.length];
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = replacement;
  return copy;
}

const mangled = (bodies) =>
  fc
    .tuple(
      fc.constantFrom(...bodies),
      fc.array(fc.tuple(fc.nat(), junk), { minLength: 1, maxLength: 3 }),
    )
    .map(([body, changes]) => changes.reduce(mangle, body));

test.each(channelKinds)(
  'no mangled body crashes the reader of %s or fails its webhook',
  async (kind) => {
    const { mai, chat } = await openShop({ env: { LOG_LEVEL: 'silent' } });
    const lina = await chat(kind, { name: 'Lina', phone: '+84901234567' });
    const bodies = await soundBodies(kind, lina);
    const { read } = channels[kind];
    for (const body of bodies) expect(read(body)).not.toEqual([]);

    const isStorable = ({ customer, kind: itemKind, text = '' }) =>
      itemKind && typeof text === 'string' && customer.ids.every((id) => id.length > 0);
    fc.assert(
      fc.property(fc.oneof(mangled(bodies), junk), (body) => read(body).every(isStorable)),
      { seed: SEED, numRuns: 2000 },
    );

    // With ids of their own, so that each is stored rather than skipped as a repeat.
    const fresh = (await Promise.all([1, 2, 3, 4].map(() => soundBodies(kind, lina)))).flat();
    const posted = fc.sample(mangled([...bodies, ...fresh]), { seed: SEED, numRuns: 250 });
    expect(new Set(await Promise.all(posted.map(lina.post)))).toEqual(new Set([200]));
    for (const { id } of await mai.inbox('limit=100'))
      expect((await mai.get(`/conversations/${id}/messages?limit=100`)).status).toBe(200);
  },
);
