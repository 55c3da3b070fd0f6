import { z } from "zod";
import { MAX_RATE_BPM, MIN_RATE_BPM } from "../session/compressionRate";
import { DEFAULT_SETTINGS, LANGUAGES, type Settings } from "../settings/settings";

/** A missing or invalid field takes its default and leaves the other fields intact. */
const settingsSchema = z.object({
  language: z.enum(LANGUAGES).catch(DEFAULT_SETTINGS.language),
  metronomeOn: z.boolean().catch(DEFAULT_SETTINGS.metronomeOn),
  metronomeRate: z.int().min(MIN_RATE_BPM).max(MAX_RATE_BPM).catch(DEFAULT_SETTINGS.metronomeRate),
  voiceOn: z.boolean().catch(DEFAULT_SETTINGS.voiceOn),
  reminderSoundOn: z.boolean().catch(DEFAULT_SETTINGS.reminderSoundOn),
  keepAwake: z.boolean().catch(DEFAULT_SETTINGS.keepAwake),
  disclaimerAcceptedAt: z.iso.datetime().nullable().catch(DEFAULT_SETTINGS.disclaimerAcceptedAt),
  quickStartSeen: z.boolean().catch(DEFAULT_SETTINGS.quickStartSeen),
});

export function parseSettings(json: string): Settings {
  return settingsSchema.parse(JSON.parse(json));
}
