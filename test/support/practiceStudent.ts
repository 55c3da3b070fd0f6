import { parseTime } from "../../dev/samples/eventScript";
import { getMonitorState } from "../../src/megacode/monitorState";
import { getPracticeCondition } from "../../src/practice/condition";
import { createPracticeCase } from "../../src/practice/practiceCase";
import { simulateCase } from "../../src/practice/simulation";
import { CAUSE_COMMANDS } from "./correctRunScript";
import { getTimeline } from "./sessionBuilders";

/** What a student does for each strip with a pulse and a low pressure. */
const UNSTABLE_COMMANDS = {
  sinusBradycardia: "atropine",
  junctionalEscape: "atropine",
  mobitzTwo: "pacing 70 100",
  completeBlock: "pacing 70 100",
  svt: "cardioversion 100",
  monomorphicVt: "cardioversion 100",
  atrialFibrillation: "cardioversion 200",
};

export function simulateScript(scenarioId, script, time, seed = 1) {
  return simulateCase(
    createPracticeCase(scenarioId, seed),
    getTimeline(script, time),
    parseTime(time),
  );
}

export function readMonitor(simulation) {
  return getMonitorState(
    getPracticeCondition(simulation),
    simulation.run.timeline,
    simulation.run.endMs,
  );
}

/** Plays by the guidelines, knowing only the cause and what the monitor shows. */
export function playCorrectly(scenarioId, seed) {
  const entries = [];
  let seconds = 0;
  const addEntry = (delaySeconds, command) =>
    entries.push(`0:${(seconds += delaySeconds)} ${command}`);
  const readMonitorNow = () =>
    readMonitor(simulateScript(scenarioId, entries.join(), `0:${seconds}`, seed));

  for (let monitor = readMonitorNow(); monitor.bloodPressure; monitor = readMonitorNow()) {
    const isStable = parseInt(monitor.bloodPressure) >= 90;
    addEntry(0, "pulse");
    addEntry(10, monitor.stripId);
    addEntry(
      20,
      isStable ? "adenosine" : (UNSTABLE_COMMANDS[monitor.stripId] ?? CAUSE_COMMANDS[scenarioId]),
    );
    seconds += 25;
  }

  addEntry(3, "on");
  addEntry(20, "off");
  let shockCount = 0;
  let epinephrineSeconds = -Infinity;
  for (
    let monitor = readMonitorNow();
    !monitor.bloodPressure && seconds < 3000;
    monitor = readMonitorNow()
  ) {
    const rhythm = monitor.stripId === "monomorphicVt" ? "pvt" : monitor.stripId;
    const isShockable = rhythm !== "pea" && rhythm !== "asystole";
    addEntry(3, rhythm);
    if (isShockable) addEntry(3, "shock");
    shockCount += Number(isShockable);
    addEntry(2, "on");

    if (
      (!isShockable || shockCount >= 2 || epinephrineSeconds > 0) &&
      seconds - epinephrineSeconds >= 180
    ) {
      addEntry(5, "epinephrine");
      epinephrineSeconds = seconds;
    }
    if (isShockable && shockCount === 3) addEntry(5, "amiodarone");
    if (rhythm === "torsades" && shockCount === 1) addEntry(5, "magnesium 2 g");
    if (!isShockable) addEntry(5, CAUSE_COMMANDS[scenarioId]);
    addEntry(110, "off");
  }

  addEntry(5, "rosc");
  addEntry(10, "procedure twelveLeadEcg");
  return { script: entries.join(), duration: `0:${seconds}` };
}
