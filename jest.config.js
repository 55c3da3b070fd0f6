const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs/toolkit",
  "immer",
  "react-redux",
  "react-error-boundary",
  "p-(limit|retry|timeout)",
  "is-network-error",
  "yocto-queue",
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
  "/node_modules/react-native-(reanimated|worklets)/plugin/",
  "/node_modules/@react-native/babel-preset/",
];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    // The preset's transform, with the React Compiler that the release uses.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    setupFilesAfterEnv: ["<rootDir>/test/support/setupScreenTests.ts"],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      transformIgnorePatterns,
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
