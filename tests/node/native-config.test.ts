import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, sep } from 'node:path';

const root = join(__dirname, '..', '..');
const modules = join(root, 'node_modules');
const project = fs.mkdtempSync(join(tmpdir(), 'tezgah-native-'));

const read = (path) => fs.readFileSync(join(project, path), 'utf8');
const manifest = (variant) => read(`android/app/src/${variant}/AndroidManifest.xml`);

function permissions(xml) {
  const tags = xml.match(/<uses-permission[^>]*>/g) ?? [];
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removes = (tag) => tag.includes('tools:node="remove"');
  return {
    asked: tags.filter((tag) => !removes(tag)).map(nameOf),
    removed: tags.filter(removes).map(nameOf),
  };
}

/** The libraries' manifests that a release build merges. */
const libraryManifests = () =>
  fs
    .readdirSync(modules, { recursive: true })
    .filter((path) => path.endsWith(`${sep}AndroidManifest.xml`) && !/[\\/]debug\w*[\\/]Android/.test(path))
    .map((path) => fs.readFileSync(join(modules, path), 'utf8'));

beforeAll(() => {
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(join(root, entry), join(project, entry), { recursive: true });
  }
  fs.symlinkSync(modules, join(project, 'node_modules'), 'junction');
  const template = join(modules, 'expo', 'template.tgz');
  execFileSync(
    process.execPath,
    [join(root, 'tools', 'expo.mjs'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: project,
      stdio: 'pipe',
    },
  );
}, 300_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

describe('Android', () => {
  test('cloud backup is off, with no rules that change what a direct transfer takes', () => {
    expect(manifest('main')).toContain('android:allowBackup="false"');
    expect(manifest('main')).not.toMatch(/fullBackupContent|dataExtractionRules/);
  });

  test('a scanner that connects or goes to sleep does not restart the screens', () => {
    const handled = /android:configChanges="([^"]+)"/.exec(manifest('main'))[1].split('|');
    expect(handled).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation', 'locale']));
  });

  test('a phone set to a right-to-left language does not mirror the screens', () => {
    expect(manifest('main')).toContain('android:supportsRtl="false"');
  });

  test('release builds lose INTERNET and debug builds keep it', () => {
    expect(permissions(manifest('release')).removed).toEqual(['INTERNET']);
    expect(permissions(manifest('main')).asked).toContain('INTERNET');
    expect(permissions(manifest('debug')).removed).toEqual([]);
  });

  test('of all that the app and its libraries ask for, a release keeps only two that need no consent', () => {
    const own = [manifest('main'), manifest('release')].map(permissions);
    const fromLibraries = libraryManifests().flatMap((xml) => permissions(xml).asked);
    expect(fromLibraries).toContain('INTERNET');
    // expo-secure-store brings these through androidx.biometric, whose manifest only Gradle fetches.
    const fromMaven = ['USE_BIOMETRIC', 'USE_FINGERPRINT'];
    const asked = new Set([...own.flatMap((each) => each.asked), ...fromLibraries, ...fromMaven]);
    const removed = own.flatMap((each) => each.removed);
    expect([...asked].filter((name) => !removed.includes(name))).toEqual([
      'VIBRATE',
      'DETECT_SCREEN_CAPTURE',
    ]);
  });

  test('covering the app switcher gives no access to pictures', () => {
    const library = 'node_modules/expo-screen-capture/android/src/main';
    const { asked } = permissions(read(`${library}/AndroidManifest.xml`));
    const { removed } = permissions(manifest('main'));
    expect(asked.filter((name) => removed.includes(name))).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
    ]);
    // While the library does this as it loads, blocking DETECT_SCREEN_CAPTURE crashes the launch on Android 14.
    expect(read(`${library}/java/expo/modules/screencapture/ScreenCaptureModule.kt`)).toMatch(
      /OnCreate \{(?:(?!AsyncFunction).)*registerCallback\(\)/s,
    );
  });
});

describe('iOS', () => {
  test("the database's folder is excluded from backups at launch", () => {
    expect(read('ios/Tezgah/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*return super\.application/s,
    );
    expect(read('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  test('no permission is asked for, Face ID included', () => {
    expect(read('ios/Tezgah/Info.plist').match(/\w+UsageDescription/g)).toBeNull();
  });

  test('neither iCloud nor the Files app can reach the documents', () => {
    expect(read('ios/Tezgah/Tezgah.entitlements')).not.toMatch(/icloud|ubiquity/i);
    expect(read('ios/Tezgah/Info.plist')).not.toMatch(
      /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/,
    );
  });
});

test('there are no over-the-air updates', () => {
  expect(fs.existsSync(join(modules, 'expo-updates'))).toBe(false);
  expect(manifest('main')).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  expect(read('ios/Tezgah/Supporting/Expo.plist')).toMatch(/<key>EXUpdatesEnabled<\/key>\s*<false\/>/);
});

test('both phones offer English and Turkish', () => {
  expect(read('android/app/src/main/res/xml/locales_config.xml')).toMatch(/"en".*"tr"/s);
  expect(read('ios/Tezgah/Info.plist')).toMatch(
    /CFBundleLocalizations<\/key>\s*<array>\s*<string>en<.*?<string>tr</s,
  );
});
