/** Reports the caught errors that indicate a defect, which Sentry's global handlers never see. */
import { createContext, useContext, useEffect, useState } from 'react';

import { getErrorCode } from '../i18n';

// Every other code is a refusal, bad input, or a failure of the connection or the device.
const UNEXPECTED_ERROR_CODES = ['unknown', 'server-error'];

const ErrorReporterContext = createContext(null);

function createErrorReporter(crashReporter) {
  // The hook that catches an error and the component that shows it both report it.
  const reportedErrors = new WeakSet();
  return function reportError(error) {
    if (!(error instanceof Object) || reportedErrors.has(error)) return;
    reportedErrors.add(error);
    if (UNEXPECTED_ERROR_CODES.includes(getErrorCode(error))) crashReporter.captureError(error);
  };
}

export function ErrorReporterProvider({ crashReporter, children }) {
  const [reportError] = useState(() => createErrorReporter(crashReporter));
  return <ErrorReporterContext value={reportError}>{children}</ErrorReporterContext>;
}

/** Returns `reportError(error)`, which ignores an absent, expected or already reported error. */
export function useErrorReporter() {
  return useContext(ErrorReporterContext);
}

/** Calls `reportError` for an `error` that is held in state. */
export function useErrorReport(error) {
  const reportError = useErrorReporter();
  useEffect(() => {
    if (error) reportError(error);
  }, [error, reportError]);
}
