import "react-native-gesture-handler/jestSetup";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  __esModule: true,
  useReducedMotion: () => false,
}));

// Jest loads the gesture library's CommonJS build, whose callbacks Babel cannot mark as worklets.
const COMMONJS_WORKLET_MESSAGE = "Some of the callbacks in the gesture are worklets";

beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation((...messages) => {
    if (!String(messages[0]).includes(COMMONJS_WORKLET_MESSAGE))
      throw new Error(messages.join(" "));
  });
});
