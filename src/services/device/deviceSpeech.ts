import * as Speech from "expo-speech";
import { Platform } from "react-native";
import type { Language } from "../../settings/settings";
import type { SpeechOutput } from "../services";

/** `voiceTags` are language-tag prefixes in order of preference; Cantonese matches none. */
const SPEECH_LOCALES = {
  en: { languageCode: "en", languageTag: "en-US", voiceTags: ["en-US", "en-GB", "en"] },
  "zh-Hant": {
    languageCode: "zh",
    languageTag: "zh-TW",
    voiceTags: ["zh-TW", "cmn-TW", "zh-CN", "cmn-CN"],
  },
};

export const deviceSpeech: SpeechOutput = {
  async speakText(text, language) {
    const voiceOptions = await getVoiceOptions(language);
    if (!voiceOptions) return;
    await new Promise<void>((resolve, reject) => {
      Speech.speak(text, { ...voiceOptions, onDone: resolve, onStopped: resolve, onError: reject });
    });
  },
  stopSpeaking: Speech.stop,
  hasVoice: async (language) => (await findOfflineVoice(language)) !== undefined,
};

/** Android parses only a bare language code, so there the voice selects the region. */
async function getVoiceOptions(language: Language): Promise<Speech.SpeechOptions | null> {
  const { languageCode, languageTag } = SPEECH_LOCALES[language];
  if (Platform.OS === "ios") return { language: languageTag, useApplicationAudioSession: true };
  const voice = await findOfflineVoice(language);
  return voice ? { language: languageCode, voice: voice.identifier } : null;
}

async function findOfflineVoice(language: Language): Promise<Speech.Voice | undefined> {
  const voices = await Speech.getAvailableVoicesAsync();
  const offlineVoices = voices.filter((voice) => !voice.identifier.includes("network"));
  return SPEECH_LOCALES[language].voiceTags.flatMap((voiceTag) =>
    offlineVoices.filter((voice) => voice.language.startsWith(voiceTag)),
  )[0];
}
