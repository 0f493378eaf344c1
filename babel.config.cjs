module.exports = {
  presets: ['babel-preset-expo'],
  // Metro does not tree-shake. This plugin imports only the Paper components that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
