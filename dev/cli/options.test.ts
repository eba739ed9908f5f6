import { expect, test } from 'vitest';

import { readOptions } from './options';

test('defaults to sample data on loopback', () => {
  expect(readOptions([], {})).toEqual({
    data: { origin: 'sample' },
    appPort: 5173,
    server: { host: '127.0.0.1', port: 8787 },
  });
});

test('resolves --recorded against the directory where npm was invoked', () => {
  expect(readOptions(['--recorded', '../data'], { INIT_CWD: '/a/b' }).data.folder).toBe('/a/data');
});

test('accepts a thousands separator in --generated', () => {
  expect(readOptions(['--generated', '200,000'], {}).data.questions).toBe(200_000);
});

test.each([
  [['--lvie'], {}, 'is not understood'],
  [['--live', '--generated', '5'], {}, 'Choose one kind of data'],
  [[], { npm_config_live: 'true' }, 'Put two dashes before --live'],
  [[], { PORT: 'eighty' }, 'Set PORT to a whole number'],
])('rejects arguments %j with environment %j', (args, env, expectedMessage) => {
  expect(() => readOptions(args, env)).toThrow(expectedMessage);
});
