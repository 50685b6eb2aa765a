const resolveForPhone = require('@react-native/jest-preset/jest/resolver');

// Firebase's phone transport needs a phone's XMLHttpRequest, so under Jest it uses its Node one.
const NEEDS_NODE = /^(firebase|@firebase\/|jose$|uuid$)/;

module.exports = (request, options) =>
  resolveForPhone(
    request,
    NEEDS_NODE.test(request) ? { ...options, conditions: ['node', 'require', 'default'] } : options,
  );
