import * as v from "valibot";
import { integerSchema, timestampSchema } from "../record/valueSchemas";
import { MAX_RATE_BPM, MIN_RATE_BPM } from "../session/compressionRate";
import { DEFAULT_SETTINGS, LANGUAGES, type Settings } from "../settings/settings";

/** A missing or invalid field takes its default and leaves the other fields intact. */
const settingsSchema = v.object({
  language: v.fallback(v.picklist(LANGUAGES), DEFAULT_SETTINGS.language),
  metronomeOn: v.fallback(v.boolean(), DEFAULT_SETTINGS.metronomeOn),
  metronomeRate: v.fallback(
    v.pipe(integerSchema, v.minValue(MIN_RATE_BPM), v.maxValue(MAX_RATE_BPM)),
    DEFAULT_SETTINGS.metronomeRate,
  ),
  voiceOn: v.fallback(v.boolean(), DEFAULT_SETTINGS.voiceOn),
  reminderSoundOn: v.fallback(v.boolean(), DEFAULT_SETTINGS.reminderSoundOn),
  keepAwake: v.fallback(v.boolean(), DEFAULT_SETTINGS.keepAwake),
  disclaimerAcceptedAt: v.fallback(
    v.nullable(timestampSchema),
    DEFAULT_SETTINGS.disclaimerAcceptedAt,
  ),
  quickStartSeen: v.fallback(v.boolean(), DEFAULT_SETTINGS.quickStartSeen),
});

export function parseSettings(json: string): Settings {
  return v.parse(settingsSchema, JSON.parse(json));
}
