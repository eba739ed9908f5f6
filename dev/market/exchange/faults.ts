import type { FastifyReply } from 'fastify';
import type { ExchangeFault } from '../commands';
import type { Body } from '../floor/model';
import type { Host } from './host';

import { Readable } from 'node:stream';

import { LOOPING_CURSOR } from './paging';

const JSON_TYPE = 'application/json';
const MEBIBYTE = Buffer.alloc(2 ** 20, ' ');
const OVERSIZED_MEBIBYTES = 1024;
const PRICE_FIELD = /^(last_price_dollars|(yes|no)(_price)?_dollars|close(_dollars)?|outcomePrices|price)$/;

function* padded(body: Body) {
  for (let sent = 0; sent < OVERSIZED_MEBIBYTES; sent += 1) yield MEBIBYTE;
  yield JSON.stringify(body);
}

function withLoopingCursor(body: Body): Body {
  if ('cursor' in body) return { ...body, cursor: LOOPING_CURSOR };
  if ('next_cursor' in body) return { ...body, next_cursor: LOOPING_CURSOR };
  return 'pagination' in body ? { ...body, pagination: { has_more: true, next_cursor: LOOPING_CURSOR } } : body;
}

type Misbehaviour = (reply: FastifyReply, host: Host, answer: () => Body) => unknown;

/** How each fault answers a request. `answer` makes the body that a healthy host would send. */
export const MISBEHAVIOURS: Record<ExchangeFault, Misbehaviour> = {
  // Neither source says how long to wait: Kalshi sends no header, and Polymarket's front sends a nought.
  '429': (reply, host) =>
    host.source === 'kalshi'
      ? reply.code(429).send(host.error(429, 'too many requests'))
      : reply.code(429).header('retry-after', 0).send('error code: 1015'),

  '5xx': (reply, host) => reply.code(500).send(host.error(500, 'internal server error')),

  timeout: (reply) => reply.hijack(),

  down: (reply) => reply.hijack().raw.destroy(),

  cutOff: (reply, _host, answer) => {
    const whole = Buffer.from(JSON.stringify(answer()));
    const response = reply.hijack().raw.writeHead(200, { 'content-type': JSON_TYPE, 'content-length': whole.length });
    response.write(whole.subarray(0, whole.length / 2), () => response.destroy());
  },

  oversized: (reply, _host, answer) => reply.type(JSON_TYPE).send(Readable.from(padded(answer()))),

  html: (reply) => reply.type('text/html').send('<!doctype html><title>Just a moment</title><p>Checking your browser.'),

  loopingCursor: (reply, _host, answer) => reply.send(withLoopingCursor(answer())),

  changedField: (reply, _host, answer) =>
    reply
      .type(JSON_TYPE)
      .send(JSON.stringify(answer(), (field, value: unknown) => (PRICE_FIELD.test(field) ? { value } : value))),
};
