module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves out the parts of Paper that the app never imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
