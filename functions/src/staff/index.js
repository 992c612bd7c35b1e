export const createStaffFunctions = () => ({});
