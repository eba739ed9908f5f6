import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { gatherNotices, NOTICES_FILE } from './notices';

it('ships a notice for every dependency of the app', () => {
  const getNames = ({ works }) => works.map(({ name }) => name);
  const shipped = JSON.parse(readFileSync(NOTICES_FILE, 'utf8'));
  expect(getNames(shipped), 'Run `npm run licences`').toEqual(getNames(gatherNotices()));
});
