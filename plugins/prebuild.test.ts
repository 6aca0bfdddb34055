// The native projects can't be compiled in a test, so this reads what prebuild generates.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import palette from '@/config/palette.json';
import { widgetSnapshotSchema } from '@/domain/widget-snapshot';
import names from '@/native/adapters/widget/names.json';
import { version } from '../package.json';
import withOfflineRelease from './with-offline-release';

const PROJECT = join(__dirname, '..');
const INPUTS = ['app.config.ts', 'package.json', 'index.ts', 'plugins', 'targets', 'src'];
const MAIN = 'android/app/src/main';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const PREBUILD_TIMEOUT = 300_000;

let copy;

function prebuild() {
  const settings = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TEAROFF_SUMMARY_URL: '' };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, ...settings },
    stdio: 'pipe',
  });
}

/** Without the space between tags, so that a plist's key is followed at once by its value. */
const read = path => readFileSync(join(copy, path), 'utf8').replace(/>\s+</g, '><');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]).sort();

function permissionsIn(path) {
  const all = captures(read(path), /<uses-permission android:name="[\w.]+\.(\w+)"/g);
  const removed = captures(read(path), /permission\.(\w+)" tools:node="remove"/g);
  return { asked: all.filter(name => !removed.includes(name)), removed };
}

beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'tearoff-prebuild-'));
  for (const input of INPUTS) cpSync(join(PROJECT, input), join(copy, input), { recursive: true });
  symlinkSync(join(PROJECT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  prebuild();
}, PREBUILD_TIMEOUT);

afterAll(() => rmSync(copy, { recursive: true, force: true }));

describe('iOS', () => {
  const info = () => read('ios/Tearoff/Info.plist');

  test('embeds a widget target with the same version as the app', () => {
    const project = read('ios/Tearoff.xcodeproj/project.pbxproj');
    const settings = name => [...new Set(captures(project, new RegExp(`${name} = (.+);`, 'g')))];

    expect(project).toContain('TearoffWidget.appex in Embed Foundation Extensions');
    expect(read('targets/widget/Info.plist')).toContain('com.apple.widgetkit-extension');
    expect(settings('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.tearoff', 'app.tearoff.widget']);
    expect(settings('MARKETING_VERSION')).toEqual([version]);
    expect(settings('IPHONEOS_DEPLOYMENT_TARGET')).toHaveLength(1);
  });

  test('entitles both targets to the app group, and to nothing else', () => {
    const project = read('ios/Tearoff.xcodeproj/project.pbxproj');
    const paths = new Set(captures(project, /CODE_SIGN_ENTITLEMENTS = (.+);/g));
    const group = `<array><string>${names.appGroup}</string></array>`;

    expect(paths.size).toBe(2);
    for (const path of paths) {
      expect(read(`ios/${path}`)).toContain(
        `<dict><key>com.apple.security.application-groups</key>${group}</dict>`,
      );
    }
  });

  test("the widget's Swift uses the app's names, fields and colours", () => {
    const snapshot = read('targets/widget/Snapshot.swift');
    const fields = Object.keys(widgetSnapshotSchema.omit({ updatedAt: true }).shape);
    const colors = captures(read('targets/widget/NextTaskView.swift'), /Color\("(.+?)"\)/g);

    expect(snapshot).toContain(`"${names.appGroup}"`);
    expect(captures(snapshot, /^ {2}let (\w+):/gm)).toEqual(fields.sort());
    expect(read('targets/widget/NextTaskWidget.swift')).toContain(`kind: "${names.widget}"`);
    expect(colors).toHaveLength(2);
    for (const name of colors) {
      expect(read(`targets/widget/Assets.xcassets/${name}.colorset/Contents.json`)).toMatch('dark');
    }
  });

  test('asks for photos and calendar in its own words', () => {
    expect(captures(info(), /NS(\w+)UsageDescription<\/key><string>Tearoff /g)).toEqual([
      'Calendars',
      'CalendarsFullAccess',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
    // The development client's, which a build phase strips from a release.
    expect(captures(info(), /NS(\w+)UsageDescription<\/key><string>(?!Tearoff )/g)).toEqual([
      'LocalNetwork',
    ]);
  });

  test('opens its links, backs its store up and takes no updates over the air', () => {
    expect(info()).toContain('<key>CFBundleURLSchemes</key><array><string>tearoff</string>');
    expect(info()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
    expect(read('ios/Tearoff/Supporting/Expo.plist')).toContain('EXUpdatesEnabled</key><false/>');
  });

  test('declares no tracking and no collected data', () => {
    const privacy = read('ios/Tearoff/PrivacyInfo.xcprivacy');

    expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacy).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
    expect(captures(privacy, /APICategory(\w+)/g)).toEqual([
      'DiskSpace',
      'FileTimestamp',
      'SystemBootTime',
      'UserDefaults',
    ]);
  });

  test('has its icon, and a splash screen for both themes', () => {
    const catalog = name => read(`ios/Tearoff/Images.xcassets/${name}/Contents.json`);

    expect(catalog('AppIcon.appiconset')).toContain('1024x1024@1x.png');
    expect(catalog('SplashScreenLogo.imageset')).toContain('"dark"');
    expect(catalog('SplashScreenBackground.colorset')).toContain('"dark"');
  });
});

describe('Android', () => {
  const manifest = () => read(`${MAIN}/AndroidManifest.xml`);

  test("has the widget's receiver", () => {
    expect(manifest()).toContain(`<receiver android:name=".widget.${names.widget}"`);
    expect(read(`${MAIN}/java/app/tearoff/widget/${names.widget}.java`)).toMatch(
      'RNWidgetProvider',
    );
  });

  test("serves the widget's picture through our provider, in place of the library's open one", () => {
    const library = read(
      'node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml',
    );
    const [authority] = library.match(/android:authorities=".+?"/);

    expect(captures(manifest(), /<provider android:name=(.+?)\/>/g)).toEqual([
      `"app.tearoff.widget.WidgetPictureProvider" ${authority} android:exported="true"`,
      '"com.reactnativeandroidwidget.RNWidgetImageProvider" tools:node="remove"',
    ]);
    expect(read(`${MAIN}/java/app/tearoff/widget/WidgetPictureProvider.java`)).toMatch(
      'getCallingPackage',
    );
  });

  test('opens its links, is backed up and takes no updates over the air', () => {
    expect(manifest()).toContain('<data android:scheme="tearoff"/>');
    expect(manifest()).toContain('android:allowBackup="true"');
    expect(manifest()).toContain('updates.ENABLED" android:value="false"');
  });

  test('asks for images and calendar only, and for the network only outside a release', () => {
    expect(permissionsIn(`${MAIN}/AndroidManifest.xml`)).toEqual({
      asked: [
        'INTERNET',
        'READ_CALENDAR',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'WRITE_CALENDAR',
        'WRITE_EXTERNAL_STORAGE',
      ],
      removed: ['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'],
    });
    expect(permissionsIn(RELEASE_MANIFEST)).toEqual({ asked: [], removed: ['INTERNET'] });
  });

  test('builds with its identifier and version, the text model and a large store', () => {
    const gradle = read('android/app/build.gradle');

    expect(gradle).toContain("applicationId 'app.tearoff'");
    expect(gradle).toContain(`versionName "${version}"`);
    expect(gradle).toContain('implementation("com.google.mlkit:text-recognition:');
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
  });

  test('has an adaptive icon with a monochrome layer', () => {
    const icon = read(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`);
    const layers = captures(icon, /<(\w+) android:drawable/g);
    expect(layers).toEqual(['background', 'foreground', 'monochrome']);
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('has a %s splash screen and accent', (scheme, folder) => {
    const colors = read(`${MAIN}/res/${folder}/colors.xml`);

    expect(colors).toContain(`"splashscreen_background">${palette[scheme].background}<`);
    expect(colors).toContain(`"colorAccent">${palette[scheme]['accent-ink']}<`);
    expect(read(`${MAIN}/res/values/styles.xml`)).toContain('"colorAccent">@color/colorAccent<');
  });
});

test("with a summary address, nothing takes the network from Android's release", () => {
  process.env.TEAROFF_SUMMARY_URL = 'https://summary.example/v1';
  const config = withOfflineRelease(require('../app.config').default);

  expect(config.extra.summaryUrl).toBe('https://summary.example/v1');
  expect(config.mods).toBeUndefined();
});
