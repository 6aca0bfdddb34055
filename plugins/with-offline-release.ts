import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * ML Kit reports its usage to Google, so Android's release build gets no network access unless a
 * summary service needs it. `blockedPermissions` would also cut a debug build off from Metro.
 */
const withOfflineRelease: ConfigPlugin = config => {
  if (config.extra?.summaryUrl) return config;
  return withDangerousMod(config, [
    'android',
    async project => {
      const folder = join(project.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return project;
    },
  ]);
};

export default withOfflineRelease;
