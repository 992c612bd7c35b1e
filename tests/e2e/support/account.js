/** Steps shared by the account and notification tests. */
import { setTimeout } from 'node:timers/promises';

import { expect } from '@playwright/test';

import { EMULATOR_PROJECT_ID, getEmulatorAddress } from '../../../dev/emulatorSettings.js';

const LISTENER_START_MS = 500;

/** The link in the last PASSWORD_RESET or VERIFY_EMAIL message that the Auth emulator sent. */
export async function fetchEmailLink(email, requestType) {
  const response = await fetch(
    `http://${getEmulatorAddress('auth')}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  return oobCodes.findLast((code) => code.email === email && code.requestType === requestType)
    ?.oobLink;
}

export async function signOut(page) {
  await page.getByRole('tab', { name: 'حسابي' }).click();
  await page.getByRole('button', { name: 'تسجيل الخروج' }).click();
  await page.getByRole('button', { name: 'خروج', exact: true }).click();
  await expect(page.getByRole('button', { name: 'إنشاء حساب' })).toBeVisible();
}

export function readDeviceStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/**
 * Call just before a registration. If the profile's write races its listener's start, the emulator
 * can report it as absent at a read time after its creation, and the SDK then discards it.
 */
export async function delayProfileWrite(page) {
  const listenerPromise = page.waitForResponse((response) =>
    response.request().postData()?.includes('%2Fusers%2F'),
  );
  const delayCommit = async (route) => {
    await listenerPromise;
    await setTimeout(LISTENER_START_MS);
    await route.continue();
  };
  await page.route(/documents:commit/, delayCommit, { times: 1 });
}
