import { expect, it } from 'vitest';

import { aDossier, revised, settled } from '../../../../dev/record/builders';
import { reckon } from './reckon';

const buildRevisedDossier = (first, final) => settled(revised(aDossier(first), final), 'yes');

it('gives a final reading the weight of the first', () => {
  const { secondThoughts } = reckon([
    buildRevisedDossier({ weight: 'standard' }, { reading: 100, weight: 'major' }),
    buildRevisedDossier({ weight: 'standard' }, { reading: 0, weight: 'minor' }),
  ]);
  expect(secondThoughts.final.reader).toBe(0.5);
});

it.each([
  ['first', null, 62],
  ['final', 62, null],
])('omits a dossier whose %s reading had no price', (_description, firstPrice, finalPrice) => {
  const dossier = buildRevisedDossier({ question: { yesPrice: firstPrice } }, { reading: 90, price: finalPrice });
  expect(reckon([dossier]).secondThoughts).toBeNull();
});
