module.exports = {
  env: {
    // Release bundles write nothing to the device log, libraries included.
    production: { plugins: ['transform-remove-console'] },
  },
  overrides: [
    { plugins: ['react-compiler'], test: './src' },
    // The worklets plugin must run after the compiler.
    { plugins: ['react-native-worklets/plugin'] },
  ],
  plugins: [['module-resolver', { alias: { '@': './src' } }]],
  presets: ['module:@react-native/babel-preset'],
};
