module.exports = {
  presets: ['babel-preset-expo'],
  // Keeps the Paper components that we do not use out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
