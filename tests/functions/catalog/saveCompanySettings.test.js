import { saveCompanySettings } from '../../../functions/src/catalog/saveCompanySettings.js';
import { createIsolatedBackend } from '../../support/backend.js';

const backend = createIsolatedBackend();
const TYPED_SETTINGS = {
  name: 'مرمر',
  phone: '(02) 2000-0001',
  email: '',
  vatPercent: '١٤',
  offerValidityDays: '7',
};
let admin;

const callSaveSettings = (expectedRevision, changes) =>
  backend.callHandler(saveCompanySettings, admin, {
    expectedRevision,
    settings: { ...TYPED_SETTINGS, ...changes },
  });

beforeAll(async () => {
  admin = await backend.createUser({ role: 'admin' });
});
afterAll(() => backend.close());

test('creates and edits the settings, accepts a repeated save and refuses a stale one', async () => {
  expect(await callSaveSettings(0)).toEqual({ revision: 1 });
  expect(await callSaveSettings(0)).toEqual({ revision: 1 });
  await callSaveSettings(1, { vatPercent: '0' });
  await expect(callSaveSettings(1, { name: 'شركة' })).rejects.toMatchObject({
    details: { code: 'stale-revision' },
  });
  expect(await backend.readDocument('settings/company')).toEqual({
    name: 'مرمر',
    phone: '0220000001',
    vatPercent: 0,
    offerValidityDays: 7,
    revision: 2,
  });
  expect(await backend.readDocument('counters/catalog')).toEqual({ companyRevision: 2 });
});

test('accepts a five-digit hotline as the phone', async () => {
  const storedSettings = await backend.readDocument('settings/company');
  await callSaveSettings(storedSettings?.revision ?? 0, { phone: '١٩ ٨٧٦' });
  expect((await backend.readDocument('settings/company')).phone).toBe('19876');
});

test.each([
  ['vat-percent-range', { vatPercent: 101 }],
  ['validity-days-range', { offerValidityDays: 0 }],
  ['phone-invalid', { whatsappPhone: '19876' }],
  ['company-phone-invalid', { phone: '198765' }],
])('refuses with %s', async (code, changes) => {
  await expect(callSaveSettings(0, changes)).rejects.toMatchObject({ details: { code } });
});
