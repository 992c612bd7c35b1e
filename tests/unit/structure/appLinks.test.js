import { expo as appConfig } from '../../../app.json';
import { addAppLinks, createWellKnownFiles } from '../../../scripts/lib/appLinks.cjs';

const createFingerprint = (byte) => Array(32).fill(byte).join(':');
const SETTINGS = {
  WEB_BASE_URL: 'https://stones.example/',
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_FINGERPRINTS: `${createFingerprint('ab')}, ${createFingerprint('0F')}`,
};

test('the apps name the site, and the site names the apps', () => {
  const config = addAppLinks(appConfig, SETTINGS);
  expect(config.ios.associatedDomains).toEqual(['applinks:stones.example']);
  expect(config.android.intentFilters[0].data).toContainEqual({
    scheme: 'https',
    host: 'stones.example',
    pathPrefix: '/product/',
  });
  const files = createWellKnownFiles(config);
  expect(files['assetlinks.json'][0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.marmar.app',
    sha256_cert_fingerprints: ['AB', '0F'].map(createFingerprint),
  });
  expect(files['apple-app-site-association'].applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.com.marmar.app'],
      components: [{ '/': '/product/*' }, { '/': '/shortlist*' }, { '/': '/compare*' }],
    },
  ]);
});

test('an empty setting adds nothing', () => {
  expect(addAppLinks(appConfig, { ...SETTINGS, WEB_BASE_URL: '' })).toBe(appConfig);
  const config = addAppLinks(appConfig, { ...SETTINGS, APPLE_TEAM_ID: '' });
  expect(Object.keys(createWellKnownFiles(config))).toEqual(['assetlinks.json']);
});

test.each([
  ['WEB_BASE_URL', 'stones.example'],
  ['WEB_BASE_URL', 'https://europe-west1-shop.cloudfunctions.net/serveWeb'],
  ['APPLE_TEAM_ID', 'com.marmar.app'],
  ['ANDROID_CERT_FINGERPRINTS', Array(20).fill('AB').join(':')],
])('a malformed %s stops the build', (name, value) => {
  expect(() => addAppLinks(appConfig, { ...SETTINGS, [name]: value })).toThrow(name);
});
