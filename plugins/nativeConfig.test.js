// Has Expo generate the native projects in a scratch folder, and reads what they would build from.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

let project;

beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), 'wewent-native-'));
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(entry, path.join(project, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  const template = path.resolve('node_modules/expo/template.tgz');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => rmSync(project, { recursive: true }));

async function androidManifest(buildType) {
  const file = path.join(project, 'android/app/src', buildType, 'AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
}

async function permissionsOf(buildType) {
  const entries = (await androidManifest(buildType))['uses-permission'].map(({ $ }) => $);
  const namesWhere = (isRemoved) =>
    entries
      .filter((entry) => (entry['tools:node'] === 'remove') === isRemoved)
      .map((entry) => entry['android:name']);
  return { asked: namesWhere(false), removed: namesWhere(true) };
}

const iosFile = (name) => readFileSync(path.join(project, 'ios/Wewent', name), 'utf8');

test('Android makes no cloud backup', async () => {
  expect((await androidManifest('main')).application[0].$['android:allowBackup']).toBe('false');
});

test('the app’s own manifest asks only to vibrate', async () => {
  expect((await permissionsOf('main')).asked).toEqual(['android.permission.VIBRATE']);
});

test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
  'no library can bring %s into a release',
  async (name) => {
    expect((await permissionsOf('main')).removed).toContain(`android.permission.${name}`);
  },
);

test.each(['debug', 'debugOptimized'])('a %s build can still reach Metro', async (buildType) => {
  expect((await permissionsOf(buildType)).asked).toContain('android.permission.INTERNET');
});

test('iOS has no entitlement, for push or for iCloud', () => {
  expect(iosFile('Wewent.entitlements')).not.toContain('<key>');
});

test('iOS asks for no private data', () => {
  expect(iosFile('Info.plist')).not.toContain('UsageDescription');
});
