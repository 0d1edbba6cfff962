const ESM_PACKAGES = '@reduxjs|immer|react-redux|@notifee|@hookform|@sentry';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...ignored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform },
          presets: ['babel-preset-expo'],
          // Screens load through import(), which Jest cannot run.
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [untransformed.replace('(?!(', `(?!(${ESM_PACKAGES}|`), ...ignored],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  };
}

// The first test of a file also compiles the app, which is slow on a busy machine.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
