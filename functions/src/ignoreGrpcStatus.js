/** Returns a `catch` handler that rethrows every error whose code is not the GrpcStatus `status`. */
export const ignoreGrpcStatus = (status) => (error) => {
  if (error.code !== status) throw error;
};
