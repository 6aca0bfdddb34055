import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';
import palette from '../src/config/palette.json';

const { Colors, Styles } = AndroidConfig;
const name = 'colorAccent';

const defineAs =
  (value: string): Mod<AndroidConfig.Resources.ResourceXML> =>
  colors => ({
    ...colors,
    modResults: Colors.assignColorValue(colors.modResults, { name, value }),
  });

/** Android's date dialogs and text cursors are teal unless the theme names an accent. */
const withAccentColor: ConfigPlugin = config => {
  config = withAndroidColors(config, defineAs(palette.light['accent-ink']));
  config = withAndroidColorsNight(config, defineAs(palette.dark['accent-ink']));
  return withAndroidStyles(config, styles => {
    const item = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
    return { ...styles, modResults: Styles.assignStylesValue(styles.modResults, item) };
  });
};

export default withAccentColor;
