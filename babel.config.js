const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  // zod uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // Jest loads the app's imports on first use, as Metro's inline requires do on a phone.
      include: ['./src', './node_modules'],
      exclude: /\.test\.tsx?$/,
      env: {
        test: {
          presets: [[PRESET, { lazyImportExportTransform: () => true }]],
        },
      },
    },
  ],
};
