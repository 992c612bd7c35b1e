import { DomainError, omitUndefined } from '@marmar/domain';

/** Returns the contact details of an account's request, or throws when its profile has none. */
export async function readCustomerSnapshot(
  transaction,
  { userId, contactOverrides },
  { firestore },
) {
  const [profileSnapshot, deletionSnapshot] = await transaction.getAll(
    firestore.doc(`users/${userId}`),
    firestore.doc(`deletedUsers/${userId}`),
  );
  const { name, phone, email, city, company } = profileSnapshot.data() ?? {};
  if (deletionSnapshot.exists || !name || !phone) {
    throw new DomainError(
      'profile-incomplete',
      `user ${userId} is deleted or has no name or phone`,
    );
  }
  return omitUndefined({
    name,
    phone,
    email,
    city: city || undefined,
    company: company || undefined,
    ...contactOverrides,
  });
}
