const reactNative = require("@react-native/jest-preset/jest/resolver");
const worklets = require("react-native-worklets/jest/resolver");

// jest takes one resolver, and both React Native and Reanimated's worklets need their own.
module.exports = (request, options) =>
  worklets(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      reactNative(path, {
        ...narrowed,
        defaultResolver: options.defaultResolver,
      }),
  });
