const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro resolves these packages through their `react-native` field, which points at the source.
const SOURCE_PACKAGES = ['react-native-gesture-handler', 'react-native-draggable-flatlist'];

function selectEntryPoint(manifest) {
  return SOURCE_PACKAGES.includes(manifest.name)
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = function resolveModule(request, options) {
  return resolveWithWorklets(request, { ...options, packageFilter: selectEntryPoint });
};
