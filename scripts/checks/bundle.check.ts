/** Builds the production bundle for iOS and checks what went into it. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';

import { loadLicenceNotices } from '@/features/settings/data/loadLicenceNotices';

import { runExpo } from './runExpo';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js/ios';

let sourcePaths: string[] = [];

before(() => {
  // React Native ships no Hermes compiler for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  runExpo([
    'export',
    '--platform',
    'ios',
    '--source-maps',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);
  sourcePaths = readdirSync(BUNDLE_DIRECTORY)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(BUNDLE_DIRECTORY, name), 'utf8')).sources);
});

test('the bundle holds the iOS adapters', () => {
  assert.ok(sourcePaths.includes('/src/infrastructure/native/createNativeServices.ts'));
});

test('the bundle holds nothing from dev/, test/ or their packages', () => {
  const devOnlyPattern = /^\/(dev|test|e2e|scripts|node_modules\/(sql\.js|react-native-web))\//;

  assert.deepEqual(
    sourcePaths.filter((path) => devOnlyPattern.test(path)),
    [],
  );
});

test('About has a licence notice for every package in the bundle', () => {
  const namesWithNotice = new Set(loadLicenceNotices().map((notice) => notice.id));
  const bundledNames = new Set(
    sourcePaths.flatMap((path) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? []),
  );

  assert.ok(bundledNames.has('react-native'));
  assert.deepEqual(
    [...bundledNames].filter((name) => !namesWithNotice.has(name)),
    [],
  );
});
