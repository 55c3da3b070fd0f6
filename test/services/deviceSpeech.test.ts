import { getAvailableVoicesAsync, speak } from "expo-speech";
import { Platform } from "react-native";
import { deviceSpeech } from "../../src/services/device/deviceSpeech";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn((_text, { onDone }) => onDone()),
}));

const CANTONESE = { identifier: "yue-hk-local", language: "zh-HK" };
const MAINLAND = { identifier: "cmn-cn-local", language: "zh-CN" };
const TAIWAN_NETWORK = { identifier: "cmn-tw-network", language: "zh-TW" };
const TAIWAN = { identifier: "cmn-tw-local", language: "zh-TW" };

it.each([
  ["android", { language: "zh", voice: "cmn-tw-local" }],
  ["ios", { language: "zh-TW", useApplicationAudioSession: true }],
])("speaks Taiwanese Mandarin on %s with %j", async (platform, expected) => {
  Platform.OS = platform;
  getAvailableVoicesAsync.mockResolvedValue([CANTONESE, MAINLAND, TAIWAN_NETWORK, TAIWAN]);
  await deviceSpeech.speakText("兩分鐘", "zh-Hant");
  expect(speak).toHaveBeenLastCalledWith("兩分鐘", expect.objectContaining(expected));
});

it("counts neither a Cantonese nor a network voice as usable", async () => {
  getAvailableVoicesAsync.mockResolvedValue([CANTONESE, TAIWAN_NETWORK]);
  await expect(deviceSpeech.hasVoice("zh-Hant")).resolves.toBe(false);
});
