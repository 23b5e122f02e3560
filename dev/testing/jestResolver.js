const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

function getConditions(request, defaultConditions) {
  // Solar icons export only the `import` condition.
  if (request.startsWith('@solar-icons/')) {
    return ['import'];
  }
  // Jest has no XMLHttpRequest, so axios reaches the fake API through Node's HTTP client.
  if (request === 'axios') {
    return ['require', 'default'];
  }
  return defaultConditions;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    conditions: getConditions(request, options.conditions),
  });
