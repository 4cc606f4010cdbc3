import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const DATABASE_SIZE_MEGABYTES = 1024;

/** Raises the limit on AsyncStorage's Android database from its default of 6 MB. */
const withAndroidDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MEGABYTES),
    );
    return modConfig;
  });

export default withAndroidDatabaseSize;
