import { describe, expect, it } from 'vitest';

import { readSettings } from './settings';

describe('readSettings', () => {
  it('listens on loopback and trusts no proxy unless told otherwise', () => {
    expect(readSettings({ SOURCES: 'kalshi', PORT: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 8787,
      trustedProxies: [],
    });
  });

  it('takes lists and addresses as people type them', () => {
    const env = { SOURCES: ' Kalshi, polymarket,kalshi', KALSHI_URL: 'http://localhost:1/trade-api/v2/' };

    expect(readSettings(env)).toMatchObject({
      sources: ['kalshi', 'polymarket'],
      kalshi: { url: 'http://localhost:1/trade-api/v2' },
    });
  });

  it.each([
    ['SOURCES', undefined],
    ['SOURCES', 'kalshi,manifold'],
    ['PORT', '65536'],
    ['RATE_LIMIT', '0'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['POLYMARKET_CLOB_URL', 'clob.example.org'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => readSettings({ SOURCES: 'kalshi', [name]: value })).toThrow(new RegExp(`^${name} must `));
  });
});
