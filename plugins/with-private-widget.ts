import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SOURCE = 'WidgetPictureProvider.java';

const PROVIDERS = [
  { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' },
  {
    'android:name': 'app.tearoff.widget.WidgetPictureProvider',
    'android:authorities': '${applicationId}.rnwidget.imageprovider',
    'android:exported': 'true',
  },
];

const named = (name: string) => [{ $: { 'android:name': name } }];
const LAUNCHERS = {
  action: named('android.intent.action.MAIN'),
  category: named('android.intent.category.HOME'),
};

/** The widget library's own provider lets any app read the top task's picture, so ours replaces it. */
const withPrivateWidget: ConfigPlugin = config => {
  const withProvider = withAndroidManifest(config, project => {
    // Prebuild may run again over a project that it has already changed.
    if (JSON.stringify(project.modResults).includes('WidgetPictureProvider')) return project;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    const others =
      'provider' in application && Array.isArray(application.provider) ? application.provider : [];
    Object.assign(application, { provider: [...others, ...PROVIDERS.map($ => ({ $ }))] });
    project.modResults.manifest.queries.push({ intent: [LAUNCHERS] });
    return project;
  });

  return withDangerousMod(withProvider, [
    'android',
    async project => {
      const { projectRoot, platformProjectRoot } = project.modRequest;
      const folder = join(platformProjectRoot, 'app/src/main/java/app/tearoff/widget');
      await cp(join(projectRoot, 'plugins', SOURCE), join(folder, SOURCE));
      return project;
    },
  ]);
};

export default withPrivateWidget;
