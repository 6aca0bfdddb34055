import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const MODEL = 'com.google.mlkit:text-recognition:16.0.1';

/** Otherwise Play Services downloads the model on first use, and recognition fails until it has. */
const withBundledTextModel: ConfigPlugin = config =>
  withAppBuildGradle(config, gradle => {
    if (!gradle.modResults.contents.includes(MODEL)) {
      gradle.modResults.contents += `\ndependencies {\n    implementation("${MODEL}")\n}\n`;
    }
    return gradle;
  });

export default withBundledTextModel;
