const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro resolves these modules through their `react-native` field, which points at the source.
const SOURCE_MODULES = [
  'react-native-draggable-flatlist',
  'react-native-gesture-handler',
  'react-native-gesture-handler/ReanimatedSwipeable',
  'react-native-gesture-handler/jest-utils',
];

module.exports = function resolveModule(request, options) {
  const packageFilter = (manifest) =>
    SOURCE_MODULES.includes(request) ? { ...manifest, main: manifest['react-native'] } : manifest;
  return resolveWithWorklets(request, { ...options, packageFilter });
};
