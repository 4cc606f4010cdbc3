import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';

/**
 * Excludes all app data from cloud backup and device transfer. From Android 12,
 * `allowBackup="false"` does not stop a device transfer.
 */
const withDataExtractionRules: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins', `${RESOURCE_NAME}.xml`),
        path.join(platformProjectRoot, 'app/src/main/res/xml', `${RESOURCE_NAME}.xml`),
      );
      return modConfig;
    },
  ]);
};

export default withDataExtractionRules;
