/** Collects the licence notices of the runtime dependencies for About. It runs after each install. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

import type { LicenceNotice } from '@/features/settings/data/loadLicenceNotices';

interface Manifest {
  license: string;
  dependencies?: Record<string, string>;
}

const OUTPUT_PATH = 'src/features/settings/data/licenceNotices.generated.json';
const NOTICE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

/**
 * Build tools that runtime packages depend on. They and their dependencies do not ship, and
 * `npm run check:ios` fails if a package in the bundle has no notice.
 */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)|^babel-|^@types\//,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build.*|metro.*|plist|schema-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|metro-source-map|react-devtools-core)$/,
  /^(commander|pretty-format|tinyglobby|ws|yargs)$/,
];

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/** `require.resolve` cannot do this for a package whose `exports` omit its manifest. */
function findPackageDirectory(name: string, dependentDirectory: string): string {
  const manifestPath = join(dependentDirectory, 'package.json');
  // The slash keeps a name such as `string_decoder` from meaning Node's built-in module.
  const directory = (createRequire(manifestPath).resolve.paths(`${name}/`) ?? [])
    .map((searchPath) => join(searchPath, name))
    .find((candidate) => existsSync(candidate));
  if (!directory) throw new Error(`Package ${name}, required by ${manifestPath}, is not installed`);
  return directory;
}

/** Returns the directory of each direct and indirect dependency, by its installed name. */
function findRuntimePackages(): Map<string, string> {
  const directoryByName = new Map<string, string>();
  // A set also iterates over the values that are added during the loop.
  const directories = new Set([resolve('.')]);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const dependencyDirectory = findPackageDirectory(name, directory);
      directories.add(dependencyDirectory);
      if (!directoryByName.has(name)) directoryByName.set(name, dependencyDirectory);
    }
  }
  return directoryByName;
}

/** Licence files are wrapped at about 80 columns, which is wider than a phone. */
function unwrapLines(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readNotice(name: string, directory: string): LicenceNotice {
  const texts = readdirSync(directory)
    .filter((fileName) => NOTICE_FILE_PATTERN.test(fileName))
    .map((fileName) => unwrapLines(readFileSync(join(directory, fileName), 'utf8')));
  return { id: name, licence: readManifest(directory).license, text: texts.join('\n\n') || null };
}

const notices = [...findRuntimePackages()]
  .map(([name, directory]) => readNotice(name, directory))
  .sort((first, second) => first.id.localeCompare(second.id));
writeFileSync(OUTPUT_PATH, JSON.stringify(notices));
