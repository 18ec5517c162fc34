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

module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
  testTimeout: 60_000,
  setupFiles: ["<rootDir>/tests/support/setUpLibraries.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@tests/(.*)$": "<rootDir>/tests/$1",
  },
  modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/dev/dist"],
  transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join("|")})/)`],
};
