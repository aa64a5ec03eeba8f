const resolveWithoutNativeWorklets = require('react-native-worklets/jest/resolver');

// As Metro does, prefer a library's source: the worklets in its compiled copy capture whole modules.
const preferSource = (manifest) =>
  typeof manifest['react-native'] === 'string' ? { ...manifest, main: manifest['react-native'] } : manifest;

module.exports = (request, options) =>
  resolveWithoutNativeWorklets(request, { ...options, packageFilter: preferSource });
