/** Everything that makes a shared link open the installed app. CommonJS, for app.config.js. */
const APP_LINK_PATH_PREFIXES = ['/product/', '/shortlist', '/compare'];
const SETTING_PATTERNS = {
  WEB_BASE_URL: /^https?:\/\/[^\s?#]+$/,
  APPLE_TEAM_ID: /^[A-Z\d]{10}$/,
  ANDROID_CERT_FINGERPRINTS: /^(([\dA-F]{2}:){31}[\dA-F]{2}(\s*,\s*|$))+$/i,
};

function readSetting(environment, name) {
  const value = environment[name]?.trim() || undefined;
  if (value && !SETTING_PATTERNS[name].test(value))
    throw new Error(`${name} must match ${SETTING_PATTERNS[name]}, got "${value}"`);
  return value;
}

/** Returns the app `config` with the intent filter, the associated domain and `extra.appLinks`. */
function addAppLinks(config, environment) {
  const [webBaseUrl, appleTeamId, fingerprints] = Object.keys(SETTING_PATTERNS).map((name) =>
    readSetting(environment, name),
  );
  if (!webBaseUrl) return config;
  const host = new URL(webBaseUrl).hostname;
  // A first deploy prints this address, where the function's name precedes every path.
  if (host.endsWith('.cloudfunctions.net'))
    throw new Error(`WEB_BASE_URL must be serveWeb's run.app URL or a mapped domain, got ${host}`);
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  const androidFingerprints = fingerprints?.toUpperCase().match(/[\dA-F:]+/g);
  return {
    ...config,
    android: { ...config.android, intentFilters: [intentFilter] },
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    extra: { ...config.extra, appLinks: { appleTeamId, androidFingerprints } },
  };
}

/** Returns `{ fileName: content }` of `.well-known/`, for each platform that has its setting. */
function createWellKnownFiles({ android, ios, extra }) {
  const { appleTeamId, androidFingerprints } = extra.appLinks ?? {};
  const androidStatement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: android.package,
      sha256_cert_fingerprints: androidFingerprints,
    },
  };
  const appleDetails = {
    appIDs: [`${appleTeamId}.${ios.bundleIdentifier}`],
    components: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ '/': `${pathPrefix}*` })),
  };
  return {
    ...(androidFingerprints && { 'assetlinks.json': [androidStatement] }),
    ...(appleTeamId && { 'apple-app-site-association': { applinks: { details: [appleDetails] } } }),
  };
}

module.exports = { addAppLinks, createWellKnownFiles };
