/** Sample data for the emulators. */
import { connectToEmulators } from './connectToEmulators.js';
import { PRICING_SETTINGS } from './pricingSettings.js';
import { seedCatalog } from './seedCatalog.js';
import { seedRequests } from './seedRequests.js';
import { seedUser } from './seedUser.js';
import { TEST_LOGINS } from './testLogins.js';

const COMPANY_SETTINGS = {
  name: 'مرمر للرخام والجرانيت',
  phone: '0220000000',
  whatsappPhone: '+201000000000',
  email: 'sales@marmar.test',
  address: 'المنطقة الصناعية، شق الثعبان، القاهرة',
  taxNumber: '000-000-000',
  vatPercent: 14,
  offerTerms:
    'دفعة مقدمة 50% عند التعاقد والباقي قبل التسليم.\nالحجر خامة طبيعية، وقد يختلف اللون والتعريق عن العينة.',
  offerValidityDays: 14,
  revision: 1,
};

export async function seedDatabase(dependencies) {
  await seedCatalog(dependencies);
  await Promise.all(Object.values(TEST_LOGINS).map((user) => seedUser(dependencies, user)));
  await dependencies.firestore.doc('settings/company').set(COMPANY_SETTINGS);
  await dependencies.firestore.doc('settings/pricing').set(PRICING_SETTINGS);
  await seedRequests(dependencies);
}

export async function seedEmulatorsIfEmpty() {
  const dependencies = connectToEmulators();
  try {
    const collections = await dependencies.firestore.listCollections();
    if (collections.length === 0) await seedDatabase(dependencies);
  } finally {
    await dependencies.close();
  }
}
