// Firestore reserves ids that match __.*__.
export const DOCUMENT_ID_PATTERN = /^(?!__)[\w-]{1,128}$/;
