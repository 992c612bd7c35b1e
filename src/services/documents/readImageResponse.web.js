/** Returns a fetched image in the form that `encodePhoto` takes. */
export const readImageResponse = async (response) => ({ file: await response.blob() });
