const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const SHARED_APP_CODE = "./src/!(features)/**";

module.exports = defineConfig([
  globalIgnores(["dist", "data", ".expo", ".cache", "ios", "android"]),
  expo,
  {
    rules: {
      // TypeScript checks these, and without parsing every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      // app → features → the rest of src → packages/rules ← server
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            { target: "./packages", from: ["./app", "./src", "./server"] },
            { target: "./server", from: ["./app", "./src"] },
            { target: ["./app", "./src"], from: "./server" },
            { target: "./src", from: "./app" },
            { target: SHARED_APP_CODE, from: "./src/features" },
          ],
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          name: "phosphor-react-native",
          allowTypeImports: true,
          message:
            "The barrel bundles every icon. Import phosphor-react-native/src/icons/<Name>.",
        },
      ],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: {
      globals: { __dirname: "readonly", __filename: "readonly" },
    },
  },
  {
    files: ["app.config.ts", "server/**", "scripts/**", "bench/**", "tests/**"],
    // These guard what Metro inlines into the app; the rest runs on Node.
    rules: {
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
  {
    files: ["tests/**"],
    // A jest.mock factory cannot use the file's imports.
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
