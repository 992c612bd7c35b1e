/** Contact details that a request no longer holds. Staff's text may quote them, so erasure masks them. */
const getCollection = (uid, { firestore }) => firestore.collection(`users/${uid}/formerContacts`);

export function recordFormerContact(transaction, uid, contact, dependencies) {
  transaction.create(getCollection(uid, dependencies).doc(), contact);
}

export async function readFormerContacts(uid, dependencies) {
  return (await getCollection(uid, dependencies).get()).docs.map((snapshot) => snapshot.data());
}
