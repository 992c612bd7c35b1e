/** Reduces a Sentry event to an allowlist of fields that cannot identify a person. */
const REDACTED = '[redacted]';
const EVENT_KEYS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const CONTEXT_KEYS = {
  app: ['app_version', 'app_build', 'in_foreground'],
  device: ['manufacturer', 'model', 'memory_size', 'free_memory'],
  os: ['name', 'version'],
};
const FRAME_KEYS = ['function', 'lineno', 'colno', 'in_app', 'platform'];

// The engine generates these messages. Any other message may interpolate what a user typed.
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError'];
// Quoted text other than a property name, emails, URLs, long numbers and non-ASCII text.
const VALUE_PATTERN =
  /((?:reading|setting|property) '[\w$]+')|'[^']*'|"[^"]*"|\S*(?:@|:\/\/)\S*|\+?\d[\d\s().-]{5,}\d|[^ -~]+/gi;
const MAX_MESSAGE_LENGTH = 500;

const pickKeys = (object, keys) =>
  Object.fromEntries(Object.entries(object ?? {}).filter(([key]) => keys.includes(key)));

function sanitizeMessage({ type, value = '' }) {
  if (!ENGINE_ERROR_TYPES.includes(type) || value.length > MAX_MESSAGE_LENGTH) return REDACTED;
  return value.replace(VALUE_PATTERN, (match, propertyAccess) => propertyAccess ?? REDACTED);
}

function sanitizeException(exception) {
  const frames = exception.stacktrace?.frames?.map((frame) => ({
    ...pickKeys(frame, FRAME_KEYS),
    filename: frame.filename?.replace(/[?#].*/, ''),
  }));
  return {
    type: exception.type,
    value: sanitizeMessage(exception),
    mechanism: { type: 'generic', ...pickKeys(exception.mechanism, ['type', 'handled']) },
    // The parser mistakes a message line with an email or a URL for a frame without a position.
    stacktrace: frames && { frames: frames.filter((frame) => frame.lineno !== undefined) },
  };
}

/** Sentry's `beforeSend`. An error's stable `code` becomes the tag `error_code`. */
export function sanitizeEvent(event, hint) {
  const code = hint.originalException?.code;
  return {
    ...pickKeys(event, EVENT_KEYS),
    contexts: Object.fromEntries(
      Object.entries(CONTEXT_KEYS).map(([name, keys]) => [
        name,
        pickKeys(event.contexts?.[name], keys),
      ]),
    ),
    request: { headers: pickKeys(event.request?.headers, ['User-Agent']) },
    tags: typeof code === 'string' && /^[a-z/-]+$/.test(code) ? { error_code: code } : {},
    exception: { values: (event.exception?.values ?? []).map(sanitizeException) },
  };
}
