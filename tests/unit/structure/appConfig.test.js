import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import createAppConfig from '../../../app.config.js';
import appJson from '../../../app.json';
import { ROOT_DIRECTORY } from './sourceFiles.js';

jest.mock('../../../functions/region.cjs', () => ({ readRegion: () => 'europe-west1' }));

function buildConfig(settings, version = '2.1.3') {
  const names = ['API_KEY', 'AUTH_DOMAIN', 'PROJECT_ID', 'APP_ID'];
  const requiredSettings = Object.fromEntries(names.map((name) => [`FIREBASE_${name}`, 'shop']));
  jest.replaceProperty(process, 'env', { ...requiredSettings, ...settings });
  return createAppConfig({ config: { ...appJson.expo, version } });
}

afterEach(() => jest.restoreAllMocks());

test('the region comes from the files that the Firebase CLI reads, in its order', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'marmar-'));
  const modulePath = path.join(directory, 'region.cjs');
  cpSync(path.join(ROOT_DIRECTORY, 'functions/region.cjs'), modulePath);
  const { readRegion } = jest.requireActual(modulePath);
  const regions = [readRegion('shop')];
  for (const [fileName, region] of [
    ['.env', 'europe-west1'],
    ['.env.shop', 'europe-west3'],
  ]) {
    writeFileSync(path.join(directory, fileName), `FUNCTIONS_REGION=${region}\n`);
    regions.push(readRegion('shop'));
  }
  rmSync(directory, { recursive: true });
  expect(regions).toEqual(['us-central1', 'europe-west1', 'europe-west3']);
});

test('the app calls the functions in that region', () => {
  expect(buildConfig().extra.functionsBaseUrl).toBe('https://europe-west1-shop.cloudfunctions.net');
});

test.each([
  ['2.1.3', undefined, 2010300],
  ['2.1.3', '99', 2010399],
  ['2.1.4', '', 2010400],
])('version %s with BUILD_NUMBER %j is build %i', (version, BUILD_NUMBER, expectedCode) => {
  expect(buildConfig({ BUILD_NUMBER }, version)).toMatchObject({
    android: { versionCode: expectedCode },
    ios: { buildNumber: String(expectedCode) },
  });
});

test.each(['100', '-1', 'x'])('refuses BUILD_NUMBER %s', (BUILD_NUMBER) => {
  expect(() => buildConfig({ BUILD_NUMBER })).toThrow('BUILD_NUMBER must be 0 to 99');
});

test("a deploy refuses another project's settings", () => {
  expect(() => buildConfig({ GCLOUD_PROJECT: 'staging' })).toThrow('FIREBASE_PROJECT_ID is shop');
  expect(buildConfig({ GCLOUD_PROJECT: 'shop' }).extra.firebase.projectId).toBe('shop');
});

test('a build without SENTRY_ORG has no upload step', () => {
  expect(JSON.stringify(buildConfig().plugins)).not.toContain('sentry');
});
