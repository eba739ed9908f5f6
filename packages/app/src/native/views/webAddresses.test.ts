import { expect, it } from 'vitest';

import { isWebAddress, upgradeToHttps } from './webAddresses';

it.each(['https://example.org/a', 'HTTP://example.org'])('allows navigation to %s', (url) => {
  expect(isWebAddress(url)).toBe(true);
});

it.each(['tel:123', 'file:///photo.jpg', 'intent://open?url=https://example.org'])('blocks navigation to %s', (url) => {
  expect(isWebAddress(url)).toBe(false);
});

it('upgrades only the scheme to https', () => {
  expect(upgradeToHttps('http://example.org/?from=http://a')).toBe('https://example.org/?from=http://a');
});
