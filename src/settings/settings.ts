export const LANGUAGES = ["en", "zh-Hant"] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  language: Language;
  metronomeOn: boolean;
  metronomeRate: number;
  voiceOn: boolean;
  reminderSoundOn: boolean;
  keepAwake: boolean;
  disclaimerAcceptedAt: string | null;
  quickStartSeen: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  language: "en",
  metronomeOn: true,
  metronomeRate: 110,
  voiceOn: true,
  reminderSoundOn: true,
  keepAwake: true,
  disclaimerAcceptedAt: null,
  quickStartSeen: false,
};
