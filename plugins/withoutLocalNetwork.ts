import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** Removes the Info.plist keys with which a development build finds and reaches Metro. */
const withoutLocalNetwork: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSAppTransportSecurity;
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    return modConfig;
  });

export default withoutLocalNetwork;
