import { SCENARIOS } from "../../src/megacode/scenarios";

const PULSE_STAGE_COMMANDS = {
  sinusBradycardia: "atropine",
  completeBlock: "pacing",
  unstableVt: "cardioversion",
  stableSvt: "adenosine",
  unstableSvt: "cardioversion",
};
const ARREST_STAGE_RHYTHMS = {
  persistentPvt: ["pvt", "pvt", "pvt"],
  persistentVf: ["vf", "vf", "vf"],
  pea: ["pea", "pea"],
  asystole: ["asystole", "asystole"],
};

/** Treats each stage as its protocol orders, in cycles of 2:08 with epinephrine in every second cycle. */
export function createCorrectRunScript(scenarioId) {
  const entries = [];
  let seconds = 0;
  let shockCount = 0;
  let lastEpinephrineSeconds = -Infinity;
  const addEntry = (delaySeconds, command) =>
    entries.push(`0:${(seconds += delaySeconds)} ${command}`);

  function addCycle(rhythm) {
    const isShockable = rhythm === "vf" || rhythm === "pvt";
    addEntry(3, rhythm);
    addEntry(3, isShockable ? "shock" : "cause hypovolemia");
    shockCount += Number(isShockable);
    addEntry(2, "on");
    addEntry(10, "rate 110");
    if (
      (!isShockable || shockCount >= 2 || lastEpinephrineSeconds > 0) &&
      seconds - lastEpinephrineSeconds >= 180
    ) {
      addEntry(0, "epinephrine");
      lastEpinephrineSeconds = seconds;
    }
    if (isShockable && shockCount === 3) addEntry(0, "amiodarone");
    addEntry(110, "off");
  }

  for (const stageId of SCENARIOS[scenarioId].stageIds) {
    if (stageId === "rosc") addEntry(5, "rosc");
    else if (PULSE_STAGE_COMMANDS[stageId])
      ["pulse", PULSE_STAGE_COMMANDS[stageId]].forEach((command) => addEntry(100, command));
    else (ARREST_STAGE_RHYTHMS[stageId] ?? [stageId]).forEach(addCycle);
  }
  return entries.join(",");
}
