const palette = require('../../src/config/palette.json');

const APP_GROUPS = 'com.apple.security.application-groups';

const themed = name => ({ light: palette.light[name], dark: palette.dark[name] });

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = config => ({
  type: 'widget',
  name: 'TearoffWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // The app's own minimum.
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
  colors: { $accent: themed('accent-ink'), $widgetBackground: themed('card') },
});
