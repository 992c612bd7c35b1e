/**
 * The company details and terms that an offer stores. An offer of version 1.1.0 has none, and takes
 * those that stood at the upgrade, which the first later save keeps in `settings/companyAtUpgrade`.
 */
import { pickFields } from '@marmar/domain';

const COMPANY_FIELD_NAMES = [
  'name',
  'logoImageKey',
  'address',
  'phone',
  'whatsappPhone',
  'email',
  'taxNumber',
  'offerTerms',
];

const pickOfferCompany = (settingsSnapshot) =>
  pickFields(settingsSnapshot.data(), COMPANY_FIELD_NAMES);

export async function readOfferCompany(transaction, { firestore }) {
  return pickOfferCompany(await transaction.get(firestore.doc('settings/company')));
}

export async function readCompanyAtUpgrade({ firestore }) {
  const [upgradeSnapshot, settingsSnapshot] = await firestore.getAll(
    firestore.doc('settings/companyAtUpgrade'),
    firestore.doc('settings/company'),
  );
  return pickOfferCompany(upgradeSnapshot.exists ? upgradeSnapshot : settingsSnapshot);
}

/** Call it before any write of the `transaction` that replaces `settingsSnapshot`. */
export async function preserveCompanyAtUpgrade(transaction, settingsSnapshot, { firestore }) {
  const snapshot = await transaction.get(firestore.doc('settings/companyAtUpgrade'));
  if (!snapshot.exists) transaction.create(snapshot.ref, pickOfferCompany(settingsSnapshot));
}
