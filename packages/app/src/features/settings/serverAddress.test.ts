import { describe, expect, it } from 'vitest';

import { MarketError } from '../../ports/market';
import { checkServer, parseServerAddress } from './serverAddress';

describe('parseServerAddress', () => {
  it.each([
    ['foreword.example.org', 'https://foreword.example.org'],
    ['  Foreword.Example.org/ \n', 'https://foreword.example.org'],
    ['Https://example.org:443//', 'https://example.org'],
    ['example.org:8443/api/', 'https://example.org:8443/api'],
    ['https://example.org/api/health', 'https://example.org/api'],
    ['https://example.org/lobby?x=1#top', 'https://example.org'],
    ['<https://example.org>', 'https://example.org'],
    ['“example.org”.', 'https://example.org'],
    ['203.0.113.7', 'https://203.0.113.7'],
    ['localhost.example.org', 'https://localhost.example.org'],
    ['localhost:8787', 'http://localhost:8787'],
    ['[::1]:8787', 'http://[::1]:8787'],
    ['192.168.1.20:8787', 'http://192.168.1.20:8787'],
    ['Study-Mac.local:8787', 'http://study-mac.local:8787'],
    ['homeserver:8787', 'http://homeserver:8787'],
  ])('normalises %j to %s', (input, address) => {
    expect(parseServerAddress(input)).toEqual({ address });
  });

  it.each([
    [' ', 'blank'],
    ['foreword', 'malformed'],
    ['my server.org', 'malformed'],
    ['https://', 'malformed'],
    ['ftp://example.org', 'malformed'],
    ['me@example.org', 'malformed'],
    ['example.org:99999', 'malformed'],
    ['https://me:secret@example.org', 'hasPassword'],
  ])('rejects %j as %s', (input, error) => {
    expect(parseServerAddress(input)).toEqual({ error });
  });
});

describe('checkServer', () => {
  it.each([
    ['unreachable', 'unreachable'],
    ['insecure', 'insecure'],
    ['busy', 'busy'],
    ['refused', 'wrongServer'],
    ['unreadable', 'wrongServer'],
  ])('reports a call that is %s as %s', async (kind, error) => {
    const server = { connect: () => () => Promise.reject(new MarketError(kind)) };
    expect(await checkServer(server, 'example.org')).toEqual({ error });
  });
});
