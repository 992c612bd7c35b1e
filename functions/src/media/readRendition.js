/** Resolves to the WebP bytes of a stored image, or to undefined when it does not exist. */
export async function readRendition(firestore, imageKey, rendition) {
  return (await firestore.doc(`images/${imageKey}/renditions/${rendition}`).get()).get('bytes');
}
