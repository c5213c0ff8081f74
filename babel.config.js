module.exports = {
  env: {
    // Release bundles write nothing to the device log, libraries included.
    production: { plugins: ['transform-remove-console'] },
  },
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    'react-native-worklets/plugin',
  ],
  presets: ['module:@react-native/babel-preset'],
};
