import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import manifest from './package.json';
import palette from './src/config/palette.json';
import widgetNames from './src/native/adapters/widget/names.json';

const IDENTIFIER = 'app.tearoff';
/** Raise it for every upload to a store. */
const BUILD_NUMBER = 1;

const PHOTOS_REASON =
  'Tearoff shows your recent screenshots so that you can turn them into tasks, and deletes the ones you choose. They stay on your phone.';
const SAVE_REASON = 'Tearoff adds a slice to your photos when you share it and choose Save Image.';
const CALENDAR_REASON =
  'Tearoff adds a task to the calendar you choose, and removes that event when you ask.';

/** The APIs that Apple wants a reason for, all of them used by React Native and Expo's modules. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: widgetNames.widget,
      label: 'Next task',
      description: 'The task at the top of your list.',
      previewImage: './src/assets/widget-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 3,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
    },
  ],
};

const config: ExpoConfig = {
  name: 'Tearoff',
  slug: 'tearoff',
  scheme: 'tearoff',
  version: manifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: palette.light.accent,
  icon: './src/assets/icon.png',
  updates: { enabled: false },
  // Without an address, summaries are off and Android's release build has no network access.
  extra: { summaryUrl: process.env.TEAROFF_SUMMARY_URL || undefined },

  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [widgetNames.appGroup] },
    // By default a restored phone would get the slices but not their tasks.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },

  android: {
    package: IDENTIFIER,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-foreground.png',
      backgroundColor: '#231F40',
      monochromeImage: './src/assets/adaptive-monochrome.png',
    },
    // Expo's template asks for these.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
  },

  plugins: [
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_REASON,
        savePhotosPermission: SAVE_REASON,
        granularPermissions: ['photo'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_REASON, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-calendar', { calendarPermission: CALENDAR_REASON, remindersPermission: false }],
    // The app is in English, so it isn't mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: palette.light.background,
        dark: { image: './src/assets/splash-dark.png', backgroundColor: palette.dark.background },
      },
    ],
    ['react-native-android-widget', ANDROID_WIDGETS],
    '@bacons/apple-targets',
    './plugins/with-accent-color.ts',
    './plugins/with-bundled-text-model.ts',
    './plugins/with-large-store.ts',
    './plugins/with-offline-release.ts',
    './plugins/with-private-widget.ts',
  ],
};

export default config;
