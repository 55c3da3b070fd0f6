/**
 * A model of the patient that shares no code with the app. It reads a list of `{ fact, tMs }`, in
 * time order, and answers each question by scanning that list.
 */
const SHOCKABLE = ["vf", "torsades", "shockable"];
const NON_SHOCKABLE = ["pea", "asystole", "nonShockable"];
const ARREST_RHYTHMS = [...SHOCKABLE, ...NON_SHOCKABLE];
const PULSE_RHYTHMS = ["svt", "afOrFlutter", "mobitzTwo", "converted"];
export const ARREST_DRUGS = ["epinephrine", "amiodarone", "lidocaine", "magnesium"];

function getPhaseAfter(phase, fact) {
  if (fact === "pulse") return "pulse";
  if (fact === "stop") return "stopped";
  if (phase === "stopped")
    return ["on", "shock", "cardioversion"].includes(fact) ? "arrest" : phase;
  if (["on", "arrest", ...ARREST_RHYTHMS].includes(fact)) return "arrest";
  return phase === "unknown" && ["shock", ...ARREST_DRUGS].includes(fact) ? "arrest" : phase;
}

function findLast(entries, facts) {
  return entries.findLast(({ fact }) => facts.includes(fact));
}

function sliceAfter(entries, entry) {
  return entries.slice(entries.indexOf(entry) + 1);
}

function getArrestRhythm(episode) {
  const rhythm = findLast(episode, ARREST_RHYTHMS);
  const shock = findLast(sliceAfter(episode, rhythm), ["shock"]);
  return shock && (!rhythm || shock.tMs - rhythm.tMs > 30_000) ? "shockable" : rhythm?.fact;
}

function isShockOwed(episode, isStacking) {
  const rhythm = findLast(episode, ARREST_RHYTHMS);
  if (!SHOCKABLE.includes(rhythm?.fact)) return false;
  const isSettled = sliceAfter(episode, rhythm).some(
    ({ fact, tMs }) => fact === "shock" || (fact === "off" && tMs - rhythm.tMs >= 90_000),
  );
  if (isSettled) return false;

  const earlier = episode.slice(0, episode.indexOf(rhythm));
  const shock = findLast(earlier, ["shock"]);
  if (!shock || isStacking) return true;
  const isRechecked = findLast(sliceAfter(earlier, shock), ["off", ...NON_SHOCKABLE]);
  return rhythm.tMs - shock.tMs > (isRechecked ? 30_000 : 90_000);
}

export function modelPatient(facts, nowMs) {
  let phase = "unknown";
  let phaseEntries = [];
  const entries = facts.map((entry) => {
    const nextPhase = getPhaseAfter(phase, entry.fact);
    if (nextPhase !== phase && !(phase === "unknown" && nextPhase === "pulse")) phaseEntries = [];
    phase = nextPhase;
    phaseEntries.push(entry);
    return { ...entry, phase };
  });

  const isInArrest = phase === "arrest";
  const has = (fact) => findLast(entries, [fact]) !== undefined;
  const hasInArrest = (drug) =>
    entries.some((entry) => entry.fact === drug && ["arrest", "stopped"].includes(entry.phase));
  const hasFinding = (id) =>
    findLast(entries, [`finding ${id}`, `withdraw ${id}`])?.fact === `finding ${id}`;
  const shockCount = entries.filter(
    (entry) => entry.fact === "shock" && entry.phase === "arrest",
  ).length;
  const rhythm = isInArrest
    ? getArrestRhythm(phaseEntries)
    : findLast(phaseEntries, PULSE_RHYTHMS)?.fact;
  const isNonShockable = NON_SHOCKABLE.includes(rhythm);
  const isToxic = hasFinding("localAnestheticToxicity");
  const isNodeAtRisk = hasFinding("preexcitation") || has("mobitzTwo");
  const isUnstable =
    findLast(phaseEntries, ["stable", "unstable", "converted"])?.fact === "unstable";

  const conflicts = {
    epinephrine: hasFinding("deepHypothermia") || hasFinding("cardiacSurgery") || isToxic,
    amiodarone: isNonShockable || has("torsades") || (hasInArrest("lidocaine") && !isToxic),
    lidocaine: isNonShockable || isToxic || (hasInArrest("amiodarone") && !has("torsades")),
    adenosine:
      isNodeAtRisk || hasFinding("asthma") || hasFinding("transplant") || rhythm === "afOrFlutter",
    atropine: hasFinding("transplant") || has("mobitzTwo"),
    diltiazem: isNodeAtRisk || isUnstable || isToxic || has("metoprolol"),
    metoprolol: isNodeAtRisk || isUnstable || isToxic || has("diltiazem") || hasFinding("asthma"),
  };

  const epinephrine = findLast(entries, ["epinephrine"]);
  const dismissal = findLast(entries, ["dismiss epinephrine"]);
  const isIndicated = epinephrine
    ? nowMs - epinephrine.tMs >= 180_000
    : isNonShockable || shockCount >= 2;

  return {
    phase,
    hasFinding,
    isShockable: isInArrest && SHOCKABLE.includes(rhythm),
    conflictingDrugs: Object.keys(conflicts).filter((drug) => conflicts[drug]),
    isShockOwed:
      isInArrest && isShockOwed(phaseEntries, hasFinding("cardiacSurgery") && shockCount < 3),
    isEpinephrineDue:
      isInArrest && isIndicated && !conflicts.epinephrine && !(nowMs - dismissal?.tMs < 120_000),
  };
}
