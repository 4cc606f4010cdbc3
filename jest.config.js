const [defaultIgnorePattern, ...otherIgnorePatterns] =
  require('jest-expo/jest-preset').transformIgnorePatterns;

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    // Lucide and NativeWind publish ES modules and JSX, so Babel must transform them.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      defaultIgnorePattern.replace('(?!(', '(?!(lucide-react-native|nativewind|'),
      ...otherIgnorePatterns,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

// Screens and native services depend on the platform, so they run under both presets.
const platformTests = ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'];
const platformIndependentTests = ['<rootDir>/{src,test,plugins,dev}/**/*.test.ts'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', [...platformTests, ...platformIndependentTests]),
    createProject('android', platformTests),
  ],
};
