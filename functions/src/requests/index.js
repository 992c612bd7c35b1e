export const createRequestFunctions = () => ({});
