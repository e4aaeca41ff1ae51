const resolveForReanimated = require('react-native-reanimated/jest/resolver.js');

// Under the "react-native" condition, Sentry resolves to hundreds of ES modules that Babel would
// have to transform. Its CommonJS build is the same code.
module.exports = (request, options) =>
  resolveForReanimated(
    request,
    request.startsWith('@sentry/') ? { ...options, conditions: ['require', 'default'] } : options,
  );
