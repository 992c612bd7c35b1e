import { expect, test } from './support/index.js';
import { getButton } from './support/locators.js';

const TOUCH_STEP_COUNT = 8;

test.use({ hasTouch: true });

/** Moves one finger per `[startX, endX]` along the line `y`. */
async function dragFingers(page, y, ...paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        y,
        x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function expectCurrentImage(scope, number, imageKey) {
  const image = scope.getByRole('img', { name: `الصورة ${number} من 2` });
  await expect(image).toHaveAttribute('src', new RegExp(imageKey));
  await expect.poll(async () => (await image.boundingBox()).x).toBe(0);
}

test('the gallery pages from right to left and zooms by touch, button and wheel', async ({
  page,
}) => {
  await page.goto('/product/galala');
  await page.getByRole('radio', { name: 'الصورة 2 من 2' }).click();
  await expectCurrentImage(page, 2, 'galala-floor');
  await dragFingers(page, 180, [300, 80]);
  await expectCurrentImage(page, 1, 'galala-slab');

  await dragFingers(page, 180, [170, 80], [220, 310]);
  const viewer = page.getByRole('dialog', { name: 'صور جلالة' });
  const getScale = async () =>
    (await viewer.getByRole('img', { name: 'الصورة' }).boundingBox()).width /
    page.viewportSize().width;
  await expectCurrentImage(viewer, 1, 'galala-slab');
  await dragFingers(page, 420, [80, 300]);
  await expectCurrentImage(viewer, 2, 'galala-floor');

  await dragFingers(page, 420, [160, 80], [230, 310]);
  await expect.poll(getScale).toBeGreaterThan(1.5);
  await page.keyboard.press('ArrowRight');
  await expectCurrentImage(viewer, 1, 'galala-slab');

  await page.touchscreen.tap(195, 420);
  await page.touchscreen.tap(195, 420);
  await expect.poll(getScale).toBe(4);
  await getButton(viewer, 'تصغير').click();
  await expect.poll(getScale).toBe(2);
  await page.mouse.wheel(0, 600);
  await expect.poll(getScale).toBe(1);

  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
  await expectCurrentImage(page, 2, 'galala-floor');
});
