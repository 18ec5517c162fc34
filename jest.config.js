const expoPreset = require("jest-expo/jest-preset");

const PACKAGES_TO_TRANSFORM = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@gorhom",
  "@shopify",
  "@neaps",
  "@exodus",
  "standard-navigation",
  "lucide.*",
  "coordinate-format",
  "geolib",
  "suncalc",
];

const [transformer, babelOptions] = expoPreset.transform["\\.[jt]sx?$"];

const createProject = (platform, testPattern) => ({
  displayName: platform,
  preset: platform === "ios" ? "jest-expo" : `jest-expo/${platform}`,
  testMatch: [`<rootDir>/tests/${testPattern}`],
  setupFiles: ["<rootDir>/tests/support/setUpLibraries.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@tests/(.*)$": "<rootDir>/tests/$1",
    // Its package exports only an `import` condition, which Jest does not use.
    "^@neaps/tide-predictor$": "<rootDir>/node_modules/@neaps/tide-predictor/dist/index.js",
  },
  modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/dev/dist"],
  transform: Object.fromEntries(
    ["\\.[jt]sx?$", "\\.mjs$"].map((pattern) => [
      pattern,
      [transformer, { ...babelOptions, caller: { ...babelOptions.caller, platform } }],
    ]),
  ),
  transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join("|")})/)`],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 3,
  projects: [createProject("ios", "**/*.test.{ts,tsx}"), createProject("android", "shell/main.test.tsx")],
};
