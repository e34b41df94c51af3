const resolveWithPreset = require('@react-native/jest-preset/jest/resolver.js');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro prefers the `react-native` field. The worklets of the draggable list compile only from it.
const preferNativeEntry = manifest =>
  manifest.name === 'react-native-draggable-flatlist'
    ? {...manifest, main: manifest['react-native']}
    : manifest;

module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: preferNativeEntry,
    defaultResolver: (path, workletOptions) =>
      resolveWithPreset(path, {...workletOptions, defaultResolver: options.defaultResolver}),
  });
