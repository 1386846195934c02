const preset = require("jest-expo/jest-preset");

const SHIPPED_UNCOMPILED =
  "phosphor-react-native|toastify-react-native|@bacons/apple-targets";

module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/tests/{app,widget}/**/*.test.{ts,tsx}"],
  modulePathIgnorePatterns: ["<rootDir>/(dist|\\.cache|ios|android)/"],
  // The first test of a cold run compiles the router and every screen.
  testTimeout: 180_000,
  resolver: "<rootDir>/jest.resolver.js",
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // The Node build makes real requests, so tests can talk to a server on loopback.
    "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    "^@react-native-async-storage/async-storage$":
      "@react-native-async-storage/async-storage/jest/async-storage-mock",
  },
  transform: {
    "\\.mjs$": preset.transform["\\.[jt]sx?$"],
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${SHIPPED_UNCOMPILED}|`),
  ),
};
