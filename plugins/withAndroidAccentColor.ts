import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { assignColorValue } = AndroidConfig.Colors;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const COLOR_NAME = 'colorAccent';

/** Sets the color of Android's date dialog, text cursor and selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  config = withAndroidColors(config, (modConfig) => {
    const color = { name: COLOR_NAME, value: colors.light };
    modConfig.modResults = assignColorValue(modConfig.modResults, color);
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    const color = { name: COLOR_NAME, value: colors.dark };
    modConfig.modResults = assignColorValue(modConfig.modResults, color);
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
