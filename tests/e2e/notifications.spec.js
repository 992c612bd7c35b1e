import { randomUUID } from 'node:crypto';

import { STATUS_LABELS } from '@marmar/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { notifyCustomer } from '../../functions/src/notifications/notifyUsers.js';
import { createClient } from '../support/client.js';
import { readDeviceStorage, signOut } from './support/account.js';
import { readConfirmedNumber, seedCart } from './support/cart.js';
import { expect, signIn, test } from './support/index.js';
import { submitSignInForm } from './support/signIn.js';

const configureFakePush = (page, options) =>
  page.addInitScript((fakePushOptions) => Object.assign(globalThis, { fakePushOptions }), options);

const readTokens = async (backend, { uid }) =>
  (await backend.readDocument(`users/${uid}`)).pushTokens;

test("push starts with the first submission, and the device's next user sees nothing of it", async ({
  page,
  context,
  backend,
  createUser,
  consoleMonitor,
}) => {
  const [user, nextUser, staff] = await Promise.all(
    [{ city: 'القاهرة' }, {}, { role: 'staff' }].map((fields) => createUser(fields)),
  );
  await configureFakePush(page, { permissionAnswer: 'granted' });
  await seedCart(page);
  await signIn(page, user, '/checkout');
  expect(await readDeviceStorage(page)).not.toContain('fakePush.permission');
  await page.getByRole('button', { name: 'إرسال الطلب' }).click();
  const number = await readConfirmedNumber(page);
  await expect.poll(() => readTokens(backend, user)).toHaveLength(1);
  const deviceTokens = await readTokens(backend, user);
  await page.getByRole('button', { name: 'العودة إلى الرئيسية' }).click();

  const { docs } = await backend.firestore
    .collection('requests')
    .where('userId', '==', user.uid)
    .get();
  const requestId = docs[0].id;
  const staffClient = await createClient({ user: staff });
  await staffClient.callFunction('changeRequestStatus', { requestId, status: 'under_review' });
  await staffClient.close();
  const pushText = `الطلب ${number}: قيد المراجعة`;
  await page.getByRole('alert').filter({ hasText: pushText }).getByRole('button').click();
  await expect(page).toHaveURL(`/request/${requestId}`);
  await page.getByRole('button', { name: 'رجوع' }).click();
  await page.getByRole('tab', { name: 'طلباتي' }).click();
  await expect(page.getByText(number)).toBeVisible();

  consoleMonitor.allowNetworkFailures();
  await context.setOffline(true);
  await signOut(page);
  await context.setOffline(false);
  await expect.poll(() => readTokens(backend, user)).toEqual([]);

  await page.getByRole('button', { name: 'تسجيل الدخول' }).click();
  await submitSignInForm(page, nextUser);
  await expect.poll(() => readTokens(backend, nextUser)).toEqual(deviceTokens);
  await page.evaluate(
    (message) => {
      globalThis.fakePush.receiveMessage(message);
      globalThis.fakePush.openMessage(message);
    },
    { text: pushText, data: { type: 'status_changed', requestId, recipientId: user.uid } },
  );
  await page.getByRole('button', { name: 'الإشعارات' }).click();
  await expect(page.getByText('لا توجد إشعارات بعد')).toBeVisible();
  const deviceText = (await page.content()) + (await readDeviceStorage(page));
  expect([user.name, user.phone, user.email].filter((value) => deviceText.includes(value))).toEqual(
    [],
  );
  expect(await page.getByText(number).count()).toBe(0);
});

test('the list and the badge work without push permission, and a tap opens the request from a cold start', async ({
  page,
  backend,
  createUser,
  createRequest,
}) => {
  const user = await createUser();
  const request = await createRequest({ user, projectName: 'فيلا تجريبية' });
  const notifyOfStep = (step, id = request.id) =>
    notifyCustomer(
      {
        request: { ...request, id },
        key: randomUUID(),
        step,
        label: STATUS_LABELS[step],
        at: Timestamp.now(),
      },
      backend,
    );
  const notifyOfEarlierRequest = (step) => notifyOfStep(step, `earlier-${request.id}`);
  for (const status of ['under_review', ...Array(20).fill('contacted')])
    await notifyOfEarlierRequest(status);
  // Version 1.0.0 stored notifications without this field.
  await backend.firestore
    .doc(`users/${user.uid}`)
    .update({ latestNotification: FieldValue.delete() });
  await signIn(page, user);
  await expect(page.getByRole('button', { name: 'الإشعارات، 21' })).toBeVisible();
  await notifyOfEarlierRequest('contacted');
  await page.getByRole('button', { name: 'الإشعارات، 22' }).click();
  await page.getByRole('button', { name: 'تفعيل' }).click();
  await expect(page.getByText('الإشعارات محظورة')).toBeVisible();

  await notifyOfStep('offer_sent');
  const offerNotification = page.getByRole('button', { name: 'تم إرسال العرض' });
  await expect(offerNotification).toHaveAccessibleName(/فيلا تجريبية.*غير مقروء/);
  await offerNotification.click();
  await expect(page).toHaveURL(`/request/${request.id}`);
  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(offerNotification).not.toHaveAccessibleName(/غير مقروء/);
  await page.getByRole('button', { name: 'تم التواصل' }).nth(18).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: request.number })).toHaveCount(23);
  await page.getByRole('button', { name: 'تحديد الكل كمقروء' }).click();
  await expect(page.getByRole('button', { name: 'غير مقروء' })).toHaveCount(0);
  expect(await readTokens(backend, user)).toEqual([]);

  await configureFakePush(page, {
    launchMessage: {
      data: { type: 'status_changed', requestId: request.id, recipientId: user.uid },
    },
  });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: request.number })).toBeVisible();
});
