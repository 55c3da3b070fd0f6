import { describeCue } from "../../format/describeCue";
import type { Runtime } from "../runtime";
import { observeCues } from "./observers";

/** Announces prompts as they fall due. The passing time is never announced. */
export function startScreenReaderListener(runtime: Runtime): void {
  const { services, i18n } = runtime;

  observeCues(runtime, (cues) => {
    const prompts = cues.filter((cue) => cue.kind !== "elapsedTime");
    if (prompts.length === 0) return;
    services.accessibility.announceText(prompts.map((cue) => describeCue(cue, i18n.t)).join(" "));
  });
}
