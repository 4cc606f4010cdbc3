const { version } = require('../package.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Revisit',
  slug: 'revisit-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/icon.png' },
};
