/** Generates both native projects in a temporary directory. It needs no network and no SDK. */
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_TIMEOUT_MS = 300_000;
const GPX_MIME_TYPES = [
  'application/gpx+xml',
  'application/gpx',
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

let outputDirectory: string;
let infoPlist;
let entitlements;
let androidManifest;

function readPlist(relativePath) {
  return plist.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function getAttributeValues(elements = [], attributeName) {
  return elements.flatMap(({ $ }) => $[`android:${attributeName}`] ?? []);
}

function findTypedIntentFilter(action) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest);
  return activity['intent-filter']
    .map((filter) => ({
      actions: getAttributeValues(filter.action, 'name'),
      categories: getAttributeValues(filter.category, 'name'),
      schemes: getAttributeValues(filter.data, 'scheme'),
      mimeTypes: getAttributeValues(filter.data, 'mimeType'),
    }))
    .find(({ actions, mimeTypes }) => actions.includes(action) && mimeTypes.length > 0);
}

function listPermissions(manifest, { isRemoved }) {
  const elements = (manifest.manifest['uses-permission'] ?? []).filter(
    ({ $ }) => ($['tools:node'] === 'remove') === isRemoved,
  );
  return getAttributeValues(elements, 'name');
}

/** Gradle merges these into the app's manifest. Those of Maven artifacts cannot be read here. */
async function readLibraryManifests() {
  const { packages } = JSON.parse(
    readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  const manifestPaths = Object.keys(packages)
    .map((directory) =>
      path.join(PROJECT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'bayturn-prebuild-'));
  for (const name of ['app.json', 'package.json', 'plugins', 'assets/images']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  await promisify(execFile)(
    process.execPath,
    [path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: outputDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  infoPlist = readPlist('ios/Bayturn/Info.plist');
  entitlements = readPlist('ios/Bayturn/Bayturn.entitlements');
  androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('iOS', () => {
  test('opens GPX documents', () => {
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain('com.topografix.gpx');
  });

  test('declares the GPX type for the .gpx extension', () => {
    expect(infoPlist.UTImportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: 'com.topografix.gpx',
        UTTypeTagSpecification: { 'public.filename-extension': ['gpx'] },
      },
    ]);
  });

  test('receives a copy of a document, which the importer may delete', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('includes spots and settings in device backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('runs in the background only for location', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('asks only for location while in use, in its own words', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) => /UsageDescription$/.test(key));
    expect(Object.fromEntries(usageEntries)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Bayturn uses your location/),
      // A build phase of expo-dev-launcher removes this exact text from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  test('is entitled only to time-sensitive notifications', () => {
    expect(Object.keys(entitlements)).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });
});

describe('Android', () => {
  test('views content URIs of the types that senders give to GPX files', () => {
    expect(findTypedIntentFilter('android.intent.action.VIEW')).toMatchObject({
      categories: ['android.intent.category.DEFAULT'],
      schemes: expect.arrayContaining(['content']),
      mimeTypes: expect.arrayContaining(GPX_MIME_TYPES),
    });
  });

  test('is a share target for the same types', () => {
    expect(findTypedIntentFilter('android.intent.action.SEND')).toMatchObject({
      categories: ['android.intent.category.DEFAULT'],
      mimeTypes: expect.arrayContaining(GPX_MIME_TYPES),
    });
  });

  test('requests, with its libraries, only the permissions that it uses', async () => {
    const removedPermissions = listPermissions(androidManifest, { isRemoved: true });
    const permissions = [androidManifest, ...(await readLibraryManifests())]
      .flatMap((manifest) => listPermissions(manifest, { isRemoved: false }))
      .filter((name) => !removedPermissions.includes(name))
      .map((name) => name.replace('android.permission.', ''));
    expect([...new Set(permissions)].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });
});
