/** Audits many screens with axe in both themes, on one page load. */
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Opens `path` as a history traversal does, without loading the app again. Close any sheet first. */
export async function navigateInPage(page, path) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function findViolations(page, colorScheme, ruleIds) {
  // A control that is still fading in would be measured at partial opacity.
  await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
  // The default mode opens a second page for each run, to merge the results of frames.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? builder.withRules(ruleIds) : builder).analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ colorScheme, id, html, failureSummary })),
    );
}

/**
 * Waits for `readyLocator`, then expects no serious or critical violation on the page. The
 * assertion is soft, so one run reports every screen. The themes differ only in color.
 */
export async function expectAccessible(readyLocator) {
  const page = readyLocator.page();
  await expect(readyLocator.filter({ visible: true }).first()).toBeVisible();
  const violations = [
    ...(await findViolations(page, 'dark', ['color-contrast'])),
    ...(await findViolations(page, 'light')),
  ];
  expect.soft(violations, `axe at ${page.url()} with ${readyLocator}`).toEqual([]);
}
