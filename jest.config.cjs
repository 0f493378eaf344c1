const { availableParallelism } = require('node:os');

// These packages publish ES modules, JSX or Flow, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@dr.pogodin',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

const BABEL_OPTIONS = {
  // Metro names the engine too. Without it, the preset also transpiles syntax that Hermes supports.
  caller: { engine: 'hermes' },
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transform: {
    '\\.(js|mjs|ts|tsx)$': ['babel-jest', BABEL_OPTIONS],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // The default leaves one core idle, which on two cores runs the files serially.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first test of a cold run includes transforming React Native's lazily loaded modules.
  testTimeout: 120_000,
};
