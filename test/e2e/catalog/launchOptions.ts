import { buildRecord } from "../../../dev/samples/buildRecord";
import { REFRACTORY_VF_SCRIPT } from "../../../dev/samples/sampleScripts";

export const EARLY_VF = "0:04 on, 0:40 off, 0:42 vf, 0:46 shock, 0:48 on";

export const LATER_VF = `${EARLY_VF}, 2:48 off, 2:51 vf, 2:55 shock, 2:57 on, 3:20 epinephrine`;

export const RUNNING = { session: { script: `${LATER_VF}, 3:55 rate 112`, duration: "3:56" } };

export const WITH_PULSE = { session: { script: "0:10 pulse, 1:15 atropine", duration: "2:10" } };

export const REMINDER_DUE = {
  session: { script: `${LATER_VF}, 4:05 airway, 5:00 rate 128`, duration: "7:00" },
};

export const MAXED = {
  session: { script: `${LATER_VF}, 3:30 amiodarone, 3:50 amiodarone`, duration: "4:00" },
};

export const STOPPED = createSession(
  `${LATER_VF}, 4:00 lidocaine, 4:57 off, 5:00 asystole, 5:10 stop`,
  "8:22",
);

export const LATE_START = createSession(
  "-4:00 arrest, -4:00 on, -2:00 shock ?, ? epinephrine, 0:02 on",
  "2:00",
);

export const PACED = createSession(
  "0:10 pulse, 0:20 completeBlock, 0:22 wideQrs, 0:25 unstable, 2:00 pacing 70 80 mechanical, 3:00 dopamineBradycardia 5 mcg/kg/min",
  "3:40",
);

export const RATE_CONTROLLED = createSession(
  "0:10 pulse, 0:20 atrialFibrillation, 0:25 stable, 3:00 metoprolol 5 mg",
  "14:20",
);

const MEGACODE = { scenarioId: "sinusBradycardia", studentLabel: "Student 4" };

export const MEGACODE_RUN = {
  session: { ...MEGACODE, script: "0:00 pulse, 0:50 atropine", duration: "1:20" },
};

export const MEGACODE_ARREST = {
  session: {
    ...MEGACODE,
    script:
      "0:00 pulse, 0:50 atropine 0.1 mg, 1:30 stage 1, 1:35 on, 2:00 off, 2:02 pvt, 2:05 shock, 2:07 on",
    duration: "2:30",
  },
};

export const UNSCORED = createEndedSession({
  ...MEGACODE,
  scenarioId: "refractoryVf",
  script: `${REFRACTORY_VF_SCRIPT}, 7:40 pea, 7:50 shock`,
});

export const DELAYED_CPR = createEndedSession({
  script:
    "0:05 vf, 1:35 on, 2:20 off, 2:24 shock, 2:27 on, 4:27 off, 4:30 vf, 4:33 shock, 4:35 on, 5:00 epinephrine, 6:52 off, 7:00 rosc, 50:00 vitals 110 70 96 97",
  duration: "60:00",
});

export const PRACTICE_RUN = createPractice(
  "completeBlock",
  "0:00 pulse, 0:20 pacing 70 30",
  "0:25",
);

export const SAMPLES = { query: "samples" };

export const UNREADABLE = { ...SAMPLES, storage: { "session:damaged": "{" } };

export function createEndedSession(options) {
  return {
    records: [buildRecord({ startedAt: "2027-01-09T05:20:00.000Z", outcome: "rosc", ...options })],
  };
}

export function createSession(script, duration) {
  return { session: { script, duration } };
}

export function createPractice(scenarioId, script, duration, isCoached = false) {
  return { session: { scenarioId, script, duration, practice: { seed: 1, isCoached } } };
}
