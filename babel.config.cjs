// Neither Metro nor Jest tree-shakes. This plugin imports only the Paper components that are used.
const paperImports = { plugins: ['react-native-paper/babel'] };

module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: paperImports, test: paperImports },
};
