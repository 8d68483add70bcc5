/** Generates the Xcode project in ios/ and checks what it declares. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { before, test } from 'node:test';

import plist from '@expo/plist';

import { runExpo } from './runExpo';

const APP_GROUP = 'group.se.stomme.app';
const PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const API_CATEGORIES = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEBUG_ONLY_KEY = 'NSLocalNetworkUsageDescription';

function readPlist(path: string): ReturnType<typeof plist.parse> {
  return plist.parse(readFileSync(`ios/${path}`, 'utf8'));
}

before(() => runExpo(['prebuild', '--platform', 'ios', '--no-install', '--clean']));

test('the app declares no permission that it does not use', () => {
  const keys = Object.keys(readPlist('Stomme/Info.plist')).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEBUG_ONLY_KEY,
  );

  assert.deepEqual(keys.sort(), PERMISSION_KEYS);
});

for (const [language, word] of [
  ['en', 'receipts'],
  ['sv', 'kvitton'],
]) {
  test(`each permission has a text in ${language}`, () => {
    const strings = readFileSync(
      `ios/Stomme/Supporting/${language}.lproj/InfoPlist.strings`,
      'utf8',
    );

    for (const key of PERMISSION_KEYS) assert.match(strings, new RegExp(`${key} = ".*${word}`));
  });
}

test('the app opens stomme:// links', () => {
  const [urlType] = readPlist('Stomme/Info.plist').CFBundleURLTypes;

  assert.ok(urlType.CFBundleURLSchemes.includes('stomme'));
});

test('the app is entitled to its iCloud container', () => {
  const entitlements = readPlist('Stomme/Stomme.entitlements');

  assert.deepEqual(entitlements['com.apple.developer.icloud-services'], ['CloudDocuments']);
  assert.deepEqual(entitlements['com.apple.developer.ubiquity-container-identifiers'], [
    'iCloud.se.stomme.app',
  ]);
});

test('the app and its share extension have the same app group', () => {
  for (const path of ['Stomme/Stomme.entitlements', 'SparaiStomme/ShareExtension.entitlements']) {
    assert.deepEqual(readPlist(path)['com.apple.security.application-groups'], [APP_GROUP]);
  }
});

test('the privacy manifest declares no tracking', () => {
  assert.equal(readPlist('Stomme/PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
});

test("the privacy manifest declares a shared home's data, for app functionality only", () => {
  const dataTypes: { NSPrivacyCollectedDataTypePurposes: string[] }[] = readPlist(
    'Stomme/PrivacyInfo.xcprivacy',
  ).NSPrivacyCollectedDataTypes;

  const purposes = new Set(dataTypes.flatMap((type) => type.NSPrivacyCollectedDataTypePurposes));

  assert.deepEqual([...purposes], ['NSPrivacyCollectedDataTypePurposeAppFunctionality']);
});

test('the privacy manifest gives a reason for each API category that the app uses', () => {
  const apiTypes: { NSPrivacyAccessedAPIType: string }[] = readPlist(
    'Stomme/PrivacyInfo.xcprivacy',
  ).NSPrivacyAccessedAPITypes;

  assert.deepEqual(
    apiTypes.map((type) => type.NSPrivacyAccessedAPIType).sort(),
    API_CATEGORIES.map((category) => `NSPrivacyAccessedAPICategory${category}`),
  );
});

test('the local Swift modules are linked', () => {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'];

  const linkedModules = execFileSync('npx', args, { encoding: 'utf8' });

  assert.match(linkedModules, /TextRecognitionModule/);
  assert.match(linkedModules, /StorePurchaseModule/);
});

test('a release build without the server address fails', () => {
  const env = { CONFIGURATION: 'Release', EXPO_PUBLIC_SERVER_URL: '', EXPO_NO_DOTENV: '1' };

  assert.throws(() => runExpo(['config'], env), /requires EXPO_PUBLIC_SERVER_URL/);
});
