const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const DEV_IMPORTS = {
  group: ["@dev/*", "@tests/*", "**/dev/*"],
  message: "Production code must not import dev/ or tests/.",
};

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", ".cache", "server", "test-results", "**/*.gen.ts", "**/*.generated.*"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // tsc checks imports; these rules parse every imported package again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  // Node programs: no bundler inlines their environment variables.
  { files: ["dev/launcher/**"], rules: { "expo/no-env-var-destructuring": "off" } },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["src/**", "renderer/**", "modules/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS] }] },
  },
]);
