export const REFRACTORY_VF_SCRIPT = `
  0:04 on, 0:40 off, 0:42 vf, 0:46 shock, 0:48 on, 1:20 access iv, 1:50 rate 112,
  2:48 off, 2:51 vf, 2:55 shock, 2:57 on, 3:20 epinephrine, 4:05 airway,
  4:57 off, 5:02 vf, 5:19 shock, 5:23 on, 5:45 amiodarone, 6:10 cause coronaryThrombosis,
  6:50 epinephrine, 7:23 off, 7:26 vf, 7:29 shock, 7:31 on, 8:10 rate 108, 9:31 off, 9:36 rosc`;

export const REARREST_SCRIPT = `
  0:00 pea, 0:02 on, 0:45 access io, 1:00 epinephrine, 2:02 off, 2:06 pea, 2:10 on,
  2:40 cause hypovolemia, 3:05 note Two units of blood started, 4:10 off, 4:18 rosc,
  6:30 procedure twelveLeadEcg, 10:00 on, 10:30 epinephrine, 11:10 airway, 12:00 off, 12:04 vf,
  12:08 shock, 12:10 on, 12:20 tube confirmed, 12:30 etco2 16, 13:50 etco2 38, 14:10 off, 14:17 rosc,
  15:00 vitals 82 48 118 94, 15:30 norepinephrinePostRosc 0.1 mcg/kg/min, 17:50 vitals 104 60 104 96`;

export const BRADYCARDIA_SCRIPT = `
  0:10 pulse, 0:20 sinusBradycardia, 0:25 vitals 78 46 38 93, 0:30 unstable,
  0:40 procedure twelveLeadEcg, 1:00 atropine, 3:40 vitals 74 44 41 94, 4:10 atropine,
  5:30 pacing 70 70 mechanical, 7:10 vitals 108 64 70 97, 7:20 improved`;

/** Returns a prolonged arrest of exactly `eventCount` events, at about 4.4 events a cycle. */
export function createLongArrestScript(eventCount: number): { script: string; duration: string } {
  const entries = ["0:00 on"];
  let seconds = 0;
  const addEntry = (delaySeconds: number, command: string): void => {
    if (entries.length === eventCount) return;
    seconds += delaySeconds;
    entries.push(`${formatTime(seconds)} ${command}`);
  };
  for (let cycleIndex = 0; entries.length < eventCount; cycleIndex++) {
    const isShockable = cycleIndex % 24 < 10;
    addEntry(30, cycleIndex % 2 === 1 ? "epinephrine" : "rate 110");
    addEntry(90, "off");
    addEntry(cycleIndex % 9 === 8 ? 14 : 4, isShockable ? "vf" : "pea");
    if (isShockable) addEntry(2, "shock");
    addEntry(2, "on");
  }
  return { script: entries.join(", "), duration: formatTime(seconds + 5) };
}

function formatTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${seconds % 60}`;
}
