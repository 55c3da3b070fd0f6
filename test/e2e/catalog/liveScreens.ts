import { REFRACTORY_VF_SCRIPT } from "../../../dev/samples/sampleScripts";
import {
  createSession,
  EARLY_VF,
  LATER_VF,
  PACED,
  REMINDER_DUE,
  RUNNING,
  STOPPED,
  WITH_PULSE,
} from "./launchOptions";
import { waitForText } from "./steps";

export const LIVE_SCREENS = {
  "live-unknown": [{}, "home.start"],
  "live-running": [RUNNING],
  "live-reminder": [REMINDER_DUE],
  "live-two-reminders": [createSession(`0:04 on, 0:30 lidocaine 100 mg, 3:00 epinephrine`, "6:20")],
  "live-everything-due": [createSession(`${LATER_VF}, 4:05 airway, 6:50 off, 6:55 vf`, "7:02")],
  "live-on-hold": [
    createSession(
      `${LATER_VF}, 4:57 off, 5:00 shock, 5:02 on, 5:10 amiodarone, 5:20 access iv`,
      "5:52",
    ),
  ],
  "live-not-shockable": [createSession("0:03 on, 0:10 off, 1:50 nonShockable, 1:55 on", "1:58")],
  "live-hypothermia": [
    createSession(`${EARLY_VF}, 1:00 finding deepHypothermia, 2:48 off, 2:51 vf`, "2:54"),
  ],
  "live-stopped": [STOPPED],
  "live-vitals": [
    createSession(
      "0:10 pulse, 0:30 sinusBradycardia, 2:00 atropine, 2:10 vitals 78 46 38 95",
      "3:20",
    ),
  ],
  "live-pacing": [PACED],
  "live-rosc-vitals": [
    createSession(
      `${REFRACTORY_VF_SCRIPT}, 10:00 vitals 104 42 152 100, 10:30 norepinephrinePostRosc 0.1 mcg/kg/min`,
      "12:48",
    ),
  ],
  "live-longest-reminder": [
    {
      session: {
        script: "0:04 on, 50:00 lidocaine 100 mg, 61:00 pvt",
        duration: "62:00",
      },
    },
  ],
  "live-paused": [RUNNING, "session.cprActions.pause"],
  "live-shockable": [RUNNING, "session.cprActions.pause", "rhythms.vf.short"],
  "live-long-pause": [{ session: { script: `${LATER_VF}, 4:57 off`, duration: "5:13" } }],
  "live-first-dose": [{ session: { script: "0:03 on, 0:30 asystole", duration: "0:45" } }],
  "live-rosc": [{ session: { script: REFRACTORY_VF_SCRIPT, duration: "10:48" } }],
  "live-pulse": [WITH_PULSE],
  "live-idle": [{ session: { script: EARLY_VF, duration: "75:00" } }],
  "live-audio-stopped": [{ ...RUNNING, query: "fault=audio" }, waitForText("session.audioStopped")],
  "live-save-failed": [{ ...RUNNING, query: "fault=storage" }],
};
