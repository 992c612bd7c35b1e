import { navigateInPage } from './support/accessibility.js';
import { seedBrowsingLists } from './support/browsingLists.js';
import { buildCartLine, seedCart } from './support/cart.js';
import { expect, test } from './support/index.js';
import { clickButton, getButton, getCards, getTextbox } from './support/locators.js';

test.use({ hasTouch: true });

/** The events carry their own times, so the interval is 200 ms however busy the browser is. */
async function touchTwice(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  const startSeconds = Date.now() / 1000;
  for (const [index, type] of ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchStart' ? [{ x: x + width / 2, y: y + height / 2 }] : [],
      timestamp: startSeconds + index / 10,
    });
  }
}

test('a double tap or click activates one control, and a stepper counts both', async ({ page }) => {
  await seedBrowsingLists(page, ['galala', 'calacatta', 'volakas']);
  await seedCart(page, [buildCartLine(), buildCartLine({ id: 'samaha', nameAr: 'سماحة' })]);
  await page.goto('/favorites');

  for (const tapTwice of [touchTwice, (locator) => locator.dblclick()]) {
    await tapTwice(getButton(page, 'إزالة جلالة من المفضلة'));
    await expect(getCards(page)).toHaveText([/كلاكتا/, /فولاكس/]);
    await clickButton(page, 'تراجع');
    await expect(getCards(page)).toHaveText([/جلالة/, /كلاكتا/, /فولاكس/]);
  }

  await navigateInPage(page, '/cart');
  await touchTwice(getButton(page, 'زيادة كمية جلالة'));
  await expect(getTextbox(page, 'كمية جلالة')).toHaveValue('22');
  await touchTwice(getButton(page, 'حذف جلالة'));
  await expect(page.getByRole('listitem')).toHaveText([/سماحة/]);
});
