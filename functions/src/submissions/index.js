export const createSubmissionFunctions = () => ({});
