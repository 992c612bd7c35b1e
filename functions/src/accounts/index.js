export const createAccountFunctions = () => ({});
