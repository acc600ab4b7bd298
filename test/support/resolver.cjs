const resolveForWorklets = require('react-native-worklets/jest/resolver.js');

// Metro takes gesture-handler's source. In the CommonJS build that jest would take, its gestures don't become worklets.
const asMetroDoes = (manifest) => ({ ...manifest, main: manifest['react-native'] ?? manifest.main });

module.exports = (request, options) =>
  resolveForWorklets(
    request,
    request.startsWith('react-native-gesture-handler') ? { ...options, packageFilter: asMetroDoes } : options,
  );
