import { SCENARIOS } from "../../src/megacode/scenarios";

const PULSE_STAGE_COMMANDS = {
  sinusBradycardia: "atropine",
  junctionalEscape: "atropine",
  completeBlock: "pacing 70 100",
  mobitzTwo: "pacing 70 100",
  unstableVt: "cardioversion 100",
  stableSvt: "adenosine",
  unstableSvt: "cardioversion 100",
  unstableAf: "cardioversion 200",
  sinusTachycardia: "procedure oxygen",
};

const ARREST_STAGE_RHYTHMS = {
  persistentPvt: ["pvt", "pvt", "pvt"],
  persistentVf: ["vf", "vf", "vf"],
  torsades: ["torsades", "torsades"],
  pea: ["pea", "pea"],
  asystole: ["asystole", "asystole"],
};

export const CAUSE_COMMANDS = {
  sinusBradycardia: "cause coronaryThrombosis treated",
  completeBlock: "glucagonPoisoning 5 mg",
  unstableVt: "cause coronaryThrombosis treated",
  stableSvt: "alteplaseArrest",
  refractoryVf: "procedure angiography",
  hypovolemicPea: "fluid 1000",
  mobitzTwo: "cause tamponade treated",
  hyperkalemia: "calciumChlorideArrest",
  unstableAf: "airway",
  torsades: "cause potassium treated",
  opioidAsystole: "naloxoneOverdose 2 mg",
  pneumothorax: "cause tensionPneumothorax treated",
};

/** Treats each stage as its protocol orders, with epinephrine in every second cycle. */
export function createCorrectRunScript(
  scenarioId,
  {
    cprSeconds = 120,
    chargingSeconds = 0,
    isShockTappedFirst = false,
    stageTaps = "beforeCheck",
  } = {},
) {
  const entries = [];
  let seconds = 0;
  let shockCount = 0;
  let lastEpinephrineSeconds = -Infinity;
  let isInArrest = false;
  const addEntry = (delaySeconds, command) =>
    entries.push(`0:${(seconds += delaySeconds)} ${command}`);

  function addShock(rhythm) {
    const [firstCommand, secondCommand] = isShockTappedFirst
      ? ["shock", rhythm]
      : [rhythm, "shock"];
    addEntry(2, firstCommand);
    if (chargingSeconds > 0) {
      addEntry(1, "on");
      addEntry(chargingSeconds, "off");
    }
    addEntry(2, secondCommand);
    shockCount += 1;
  }

  function addCycle(rhythm, stageCommand) {
    const isShockable = rhythm !== "pea" && rhythm !== "asystole";
    if (isShockable) addShock(rhythm);
    else addEntry(3, rhythm);
    if (stageCommand) addEntry(1, stageCommand);
    addEntry(2, "on");
    addEntry(10, "rate 110");

    const isEpinephrineStarted = !isShockable || shockCount >= 2 || lastEpinephrineSeconds > 0;
    if (isEpinephrineStarted && seconds - lastEpinephrineSeconds >= 180) {
      addEntry(0, "epinephrine");
      lastEpinephrineSeconds = seconds;
    }
    if (isShockable && shockCount === 3) addEntry(0, "amiodarone");
    if (rhythm === "torsades" && shockCount === 1) addEntry(0, "magnesium 2 g");
    if (!isShockable) addEntry(0, CAUSE_COMMANDS[scenarioId]);
    addEntry(cprSeconds - 10, "off");
  }

  for (const [stageIndex, stageId] of SCENARIOS[scenarioId].stageIds.entries()) {
    const stageCommand = stageIndex > 0 && stageTaps !== "never" && `stage ${stageIndex}`;
    const isArrestStage = stageId !== "rosc" && !PULSE_STAGE_COMMANDS[stageId];
    const isTappedLate = isArrestStage && stageTaps === "afterCheck";
    if (stageCommand && !isTappedLate) addEntry(1, stageCommand);

    if (stageId === "rosc") addEntry(4, "rosc");
    else if (!isArrestStage)
      ["pulse", PULSE_STAGE_COMMANDS[stageId]].forEach((command) => addEntry(40, command));
    else {
      if (!isInArrest) ["on", "off"].forEach((command) => addEntry(15, command));
      isInArrest = true;
      (ARREST_STAGE_RHYTHMS[stageId] ?? [stageId]).forEach((rhythm, index) =>
        addCycle(rhythm, isTappedLate && index === 0 && stageCommand),
      );
    }
  }
  return entries.join(",");
}
