import fc from 'fast-check';
import { expect, it } from 'vitest';

import { API, apiErrorSchema, buildRequestPath, CATEGORIES } from '@foreword/domain/market';
import { EVENTS, QUESTIONS, SERIES } from '../../dev/market/samples';
import { startRig } from './rig';

const SEED = 2027;

const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.constantFrom('__proto__', 'constructor', '..'));
const mostly = (good) => fc.oneof({ arbitrary: good, weight: 6 }, text);
const sometimes = (value) => fc.option(value, { nil: undefined, freq: 2 });
const instant = fc
  .date({ noInvalidDate: true, min: new Date('0000-01-01'), max: new Date('9999-12-31') })
  .map((date) => date.toISOString());

const id = mostly(
  fc.oneof(
    fc.constantFrom(...Object.values({ ...QUESTIONS, ...EVENTS, ...SERIES })),
    fc.tuple(fc.constantFrom('kalshi:A', 'polymarket:1', 'polymarket:event-'), text).map((parts) => parts.join('')),
  ),
);

/** Cursors in the shapes that the server issues, holding anything. */
const cursor = fc
  .oneof(
    fc.jsonValue(),
    fc.tuple(text, fc.maxSafeInteger()),
    fc.tuple(fc.integer(), fc.maxSafeInteger(), text),
    fc.record({ settledAt: instant, eventId: id, id }),
    fc.record({ since: fc.maxSafeNat(), source: fc.oneof(text, fc.constant('\ud800')) }),
  )
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

const FIELDS = {
  id,
  seriesId: id,
  eventId: id,
  ids: fc.array(id, { maxLength: 4 }).map(String),
  category: sometimes(mostly(fc.constantFrom(...CATEGORIES))),
  cursor: sometimes(mostly(cursor)),
  side: sometimes(mostly(fc.constantFrom('yes', 'no'))),
  since: sometimes(mostly(instant)),
  days: sometimes(mostly(fc.constantFrom('1', '7', '30'))),
  q: fc.oneof(text, fc.lorem()),
  result: sometimes(mostly(fc.constantFrom('yes', 'no', 'other'))),
};

const aCall = fc.constantFrom(...Object.keys(API)).chain((name) => {
  const fields = Object.keys(API[name].input.shape).map((field) => [field, FIELDS[field]]);
  return fc.tuple(fc.constant(name), fc.record(Object.fromEntries(fields)));
});

it('answers any input to any call in its schema, or refuses it with a message', async () => {
  const { get } = await startRig();
  const answered = new Set();

  const property = fc.asyncProperty(aCall, async ([name, input]) => {
    const response = await get(buildRequestPath(name, input));
    expect([200, 400, 404]).toContain(response.status);
    (response.ok ? API[name].answer : apiErrorSchema).parse(await response.json());
    if (response.ok) answered.add(name);
  });

  await fc.assert(property, { seed: SEED, numRuns: 1200 });
  expect(answered).toEqual(new Set(Object.keys(API)));
});

it('answers any method, path and headers without a fault of its own', async () => {
  const { server } = await startRig({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
  const segment = fc.oneof(
    fc.constantFrom('questions', 'lobby', 'depth', 'health', QUESTIONS.fedCut, '%'),
    fc.string(),
  );
  const header = fc.constantFrom('accept-encoding', 'if-none-match', 'x-forwarded-for', 'content-type', 'origin');
  const value = fc.oneof(fc.string(), fc.constantFrom('application/json', 'fe80::1%eth0', '::ffff:203.0.113.1', '*'));
  const method = fc.constantFrom('GET', 'HEAD', 'POST', 'DELETE', 'OPTIONS');

  const property = fc.asyncProperty(
    method,
    fc.array(segment, { maxLength: 3 }),
    fc.dictionary(header, value),
    async (method, path, headers) => {
      const body = method === 'POST' ? '{' : undefined;
      const response = await fetch(`${server.url}/${path.join('/')}`, { method, headers, body });
      await response.arrayBuffer();
      expect(response.status).toBeLessThan(500);
    },
  );

  await fc.assert(property, {
    seed: SEED,
    numRuns: 600,
    examples: [['GET', ['lobby'], { 'x-forwarded-for': 'fe80::1%eth0' }]],
  });
});
