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

/** Chromium drops a media query's change event if a render reads the query first, so this retries. */
async function setColorScheme(page, colorScheme) {
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme, { timeout: 3000 });
  }).toPass({ timeout: 30_000 });
}

async function findViolations(page, colorScheme, ruleIds) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await setColorScheme(page, colorScheme);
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
