module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the unused parts of Paper out of a release.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
