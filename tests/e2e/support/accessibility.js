/** Audits many screens with axe in both themes, on one page load. */
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { getButton } from './locators.js';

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
  // A toast that is fading in, or a control that was just pressed, has a transient contrast.
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const readOpacities = () =>
          [...document.querySelectorAll('[style*="opacity"]')]
            .filter((element) => element.textContent)
            .map((element) => element.style.opacity)
            .join();
        const opacities = readOpacities();
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
        return opacities === readOpacities();
      }),
    )
    .toBe(true);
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
  // Starting from the current theme halves the number of theme changes.
  const isDark = await page.evaluate(() => document.documentElement.style.colorScheme === 'dark');
  const [currentScheme, otherScheme] = isDark ? ['dark', 'light'] : ['light', 'dark'];
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const violations = await findViolations(page, currentScheme);
  await setColorScheme(page, otherScheme);
  violations.push(...(await findViolations(page, otherScheme, ['color-contrast'])));
  expect.soft(violations, `axe at ${page.url()} with ${readyLocator}`).toEqual([]);
}

export async function auditRoute(path, readyLocator) {
  await navigateInPage(readyLocator.page(), path);
  await expectAccessible(readyLocator);
}

export async function auditAfterPress(buttonName, readyLocator) {
  await getButton(readyLocator.page(), buttonName).click();
  await expectAccessible(readyLocator);
}

/** `auditSteps` runs while the dialog is open. */
export async function auditDialog(page, buttonName, auditSteps) {
  const dialog = page.getByRole('dialog');
  const closeButton = dialog.getByRole('button', { name: /^(إغلاق|إلغاء|لا، احتفظ به|لا)$/ });
  await getButton(page, buttonName).click();
  // A trial click waits until a sheet has stopped moving.
  await closeButton.click({ trial: true });
  await expectAccessible(dialog);
  await auditSteps?.();
  await closeButton.click();
  await expect(dialog).toBeHidden();
}
