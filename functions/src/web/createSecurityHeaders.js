const FIREBASE_ORIGINS = ['firestore', 'identitytoolkit', 'securetoken'].map(
  (service) => `https://${service}.googleapis.com`,
);
// Firestore's transport loads this image to classify a lost connection.
const CONNECTION_PROBE_URL = 'https://www.google.com/images/cleardot.gif';

/** `backendOrigins` are those of the functions, or of the emulators. */
export function createSecurityHeaders({ pageScriptHash, sentryOrigin }, backendOrigins) {
  // Picked files and encoded photos are read through data: and blob: URLs.
  const dataSources = ["'self'", 'data:', 'blob:', ...backendOrigins];
  const directives = {
    'default-src': ["'self'"],
    'script-src': ["'self'", `'sha256-${pageScriptHash}'`],
    // react-native-web writes its styles at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': [...dataSources, CONNECTION_PROBE_URL],
    'connect-src': [...dataSources, ...FIREBASE_ORIGINS, sentryOrigin].filter(Boolean),
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
  };
  return {
    'Content-Security-Policy': Object.entries(directives)
      .map(([name, sources]) => [name, ...sources].join(' '))
      .join('; '),
    'Referrer-Policy': 'strict-origin-when-cross-origin',
    'Strict-Transport-Security': 'max-age=31536000',
    'X-Content-Type-Options': 'nosniff',
  };
}
