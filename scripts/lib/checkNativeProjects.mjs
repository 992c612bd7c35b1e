/** Generates the Android and iOS projects, which needs no SDK, and checks what the stores need. */
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../../app.json' with { type: 'json' };
import { PLACEHOLDER_SETTINGS } from './expo.mjs';
import {
  createTemporaryDirectory,
  getPackageBinaryPath,
  ROOT_DIRECTORY,
  ScriptError,
  startProcess,
} from './processes.mjs';

// A prebuild rewrites package.json and may rewrite the app config, so these are copies.
const COPIED_NAMES = ['app.config.js', 'app.json', 'package.json'];
const LINKED_NAMES = ['assets', 'functions', 'node_modules', 'plugins', 'scripts'];
const SETTINGS = {
  ...PLACEHOLDER_SETTINGS,
  BUILD_NUMBER: '7',
  SENTRY_ORG: 'placeholder-org',
  SENTRY_PROJECT: 'placeholder-app',
  WEB_BASE_URL: 'https://placeholder.invalid',
};

const [major, minor, patch] = appConfig.expo.version.split('.');
const VERSION_CODE = major * 1_000_000 + minor * 10_000 + patch * 100 + 7;

/** Patterns by the end of a generated file's path. They match text whose whitespace is collapsed. */
const EXPECTED_PATTERNS = {
  'app/src/main/AndroidManifest.xml': [
    'android:allowBackup="false"',
    'android:supportsRtl="true"',
    '<data android:scheme="marmar"/>',
    'android:autoVerify="true".*android:host="placeholder.invalid" android:pathPrefix="/product/"',
    'android.permission.RECORD_AUDIO" tools:node="remove"',
    'default_notification_channel_id" android:value="requests"',
  ],
  'app/build.gradle': [
    `versionCode ${VERSION_CODE} `,
    'storeFile file\\(MARMAR_UPLOAD_STORE_FILE\\)',
    // The last assignment wins.
    'release { signingConfig signingConfigs.release (?!.*signingConfig )',
    'sentry.gradle',
  ],
  'android/sentry.properties': ['defaults.project=placeholder-app'],
  '/Info.plist': [
    `<key>CFBundleVersion</key> <string>${VERSION_CODE}</string>`,
    '<key>UIApplicationSceneManifest</key>.*<string>EXExpoAppSceneDelegate</string>',
    '<key>NSCameraUsageDescription</key> <string>[ء-ي]',
    '<key>NSPhotoLibraryUsageDescription</key> <string>[ء-ي]',
    '<key>LSApplicationQueriesSchemes</key> <array> <string>tel</string>',
    '<key>CFBundleURLSchemes</key> <array> <string>marmar</string>',
  ],
  '/AppDelegate.swift': ['ExpoAppDelegate, ExpoReactNativeFactoryProvider'],
  '.entitlements': ['<key>aps-environment</key>', '<string>applinks:placeholder.invalid</string>'],
  '/project.pbxproj': ['sentry-xcode.sh'],
};

async function generateProjects() {
  const cwd = createTemporaryDirectory();
  for (const name of COPIED_NAMES) cpSync(path.join(ROOT_DIRECTORY, name), path.join(cwd, name));
  for (const name of LINKED_NAMES)
    symlinkSync(path.join(ROOT_DIRECTORY, name), path.join(cwd, name));
  const env = { ...SETTINGS, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const args = ['prebuild', '--no-install'];
  const exitCode = await startProcess(getPackageBinaryPath('expo'), args, { cwd, env }).exitCode;
  if (exitCode !== 0) throw new ScriptError(`expo prebuild exited with code ${exitCode}.`);
  return ['android', 'ios'].flatMap((platform) =>
    readdirSync(path.join(cwd, platform), { recursive: true }).map((filePath) =>
      path.join(cwd, platform, filePath),
    ),
  );
}

export async function checkNativeProjects() {
  const filePaths = await generateProjects();
  const findings = Object.entries(EXPECTED_PATTERNS).flatMap(([pathSuffix, patterns]) => {
    const filePath = filePaths.find((candidate) => candidate.endsWith(pathSuffix));
    if (!filePath) return [`no generated path ends in ${pathSuffix}`];
    const content = readFileSync(filePath, 'utf8').replace(/\s+/g, ' ');
    return patterns
      .filter((pattern) => !new RegExp(pattern).test(content))
      .map((pattern) => `${path.basename(filePath)} does not match ${pattern}`);
  });
  if (findings.length > 0) throw new ScriptError(findings.join('\n'));
  console.log('The generated Android and iOS projects have the expected settings.');
}
