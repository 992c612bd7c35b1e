/**
 * Returns `{ name }` of the request's assignee, who gets the customer's replies, or else of the
 * sender. The customer reads it, so it has neither the member's sign-in email nor their phone.
 */
export async function readOfferSalesperson(transaction, { request, byStaffId }, { firestore }) {
  const snapshot = await transaction.get(firestore.doc(`users/${request.assigneeId ?? byStaffId}`));
  const name = snapshot.get('name');
  // `assignRole` uses the email as the name of a member who was added without one.
  return name && !name.includes('@') ? { name } : null;
}
