import { AxeBuilder } from '@axe-core/playwright';

import { visitScreens } from '../../dev/screenshots/visitScreens';
import { expect, test } from './support/fixtures';

// Reduced motion, so that contrast is never measured in the middle of a fade.
test.use({ viewport: { width: 320, height: 700 }, contextOptions: { reducedMotion: 'reduce' } });

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

for (const colorScheme of ['dark', 'light']) {
  test(`axe finds no serious violation on any screen in the ${colorScheme} theme`, async ({ page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });

    for await (const screenName of visitScreens(page)) {
      expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
    }
  });
}
