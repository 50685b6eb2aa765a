const resolveForPhone = require('@react-native/jest-preset/jest/resolver');

// Auth and Firestore run the builds that a phone does. The rest need their Node builds under Jest.
const NEEDS_NODE = /^(firebase|@firebase\/(?!auth$|firestore$)|jose$|uuid$)/;

module.exports = (request, options) =>
  resolveForPhone(
    request,
    NEEDS_NODE.test(request) ? { ...options, conditions: ['node', 'require', 'default'] } : options,
  );
