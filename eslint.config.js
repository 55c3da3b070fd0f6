const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const typescriptEslint = require("typescript-eslint");

/** Each directory may import only from those listed before it. */
const PURE_DIRECTORIES = [
  "time",
  "input",
  "settings",
  "ecg",
  "clinical",
  "drugs",
  "record",
  "session",
  "audio",
  "protocols",
  "references",
  "megacode",
  "practice",
  "i18n",
  "format",
  "search",
  "review",
  "export",
].map((name) => `src/${name}`);

const RELEASE_FILES = ["index.ts", "{app,components,src}/**/*.{ts,tsx}"];

const DEVICE_MODULES = [
  "@react-native-async-storage/*",
  "axios",
  "expo-audio",
  "expo-crypto",
  "expo-file-system",
  "expo-haptics",
  "expo-keep-awake",
  "expo-linking",
  "expo-localization",
  "expo-notifications",
  "expo-sharing",
  "expo-speech",
];

const FRAMEWORK_MODULES = ["react", "react-*", "@react*/*", "@reduxjs/*", "expo", "expo-*"];

/** `toSorted`, `groupBy` and the iterator helpers, which TypeScript, Node and Chromium all accept. */
const MISSING_IN_HERMES = [
  "MemberExpression[property.name='toSorted']",
  "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
  "MemberExpression[object.name='Iterator']",
  "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
];

/** Each `target` must not import from its `from` directories. */
const DEPENDENCY_ZONES = [
  { target: ["index.ts", "app", "components", "src"], from: ["dev", "test", "scripts"] },
  { target: ["components", "src"], from: "app" },
  { target: "src", from: "components" },
  { target: ["components/ui", "src/storage", "src/services"], from: "src/store" },
  { target: PURE_DIRECTORIES, from: ["src/store", "src/storage", "src/services"] },
  ...PURE_DIRECTORIES.slice(0, -1).map((target, index) => ({
    target,
    from: PURE_DIRECTORIES.slice(index + 1),
  })),
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/"] },
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: [...RELEASE_FILES, "{dev,scripts}/**/*.{ts,tsx}"],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: DEPENDENCY_ZONES }],
      "no-nested-ternary": "error",
    },
  },
  {
    files: RELEASE_FILES,
    rules: {
      "no-restricted-syntax": [
        "error",
        ...MISSING_IN_HERMES.map((selector) => ({
          selector,
          message: "Hermes lacks this built-in.",
        })),
      ],
    },
  },
  {
    files: RELEASE_FILES,
    ignores: ["src/services/device/**"],
    rules: { "no-restricted-imports": ["error", { patterns: DEVICE_MODULES }] },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      "no-restricted-imports": ["error", { patterns: [...DEVICE_MODULES, ...FRAMEWORK_MODULES] }],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now" },
        { object: "performance", property: "now" },
      ],
    },
  },
  prettierConfig,
]);
