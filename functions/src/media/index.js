export const createMediaFunctions = () => ({});
