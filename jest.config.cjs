const { availableParallelism } = require('node:os');

// These packages publish ES modules, JSX or Flow, so they must be transformed.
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

const FLOW_PARSER = {
  syntax: 'flow',
  jsx: true,
  components: true,
  enums: true,
  patternMatching: true,
};
const TYPESCRIPT_PARSER = { syntax: 'typescript' };

// Every test file loads its modules anew, so a library's are loaded only when first used.
const LAZY_IMPORTS = { lazy: { patterns: ['.'] } };

/** SWC takes the place of Metro's Babel preset, which needs half a minute for a cold run. */
function createTransformer(parser, moduleOptions = {}) {
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return [
    '@swc/jest',
    {
      jsc: { target: 'es2022', parser, transform },
      module: { strictMode: false, ...moduleOptions },
      sourceMaps: true,
      inputSourceMap: false,
    },
  ];
}

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  cacheDirectory: '<rootDir>/.cache/jest',
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transform: {
    '\\.m?js$': createTransformer(FLOW_PARSER, LAZY_IMPORTS),
    '/node_modules/.+\\.tsx?$': createTransformer(TYPESCRIPT_PARSER, LAZY_IMPORTS),
    '\\.tsx?$': createTransformer(TYPESCRIPT_PARSER),
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // Looking up a global is slow in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String'],
  // The default leaves one core idle, which on two cores runs the files serially.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
};
