module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Metro and Vite handle `import()` themselves; Jest cannot.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
