import * as fc from "fast-check";
import { parseCommand } from "../../dev/samples/eventCommands";
import { getDrugName } from "../../src/drugs/regimens";
import { getNode } from "../../src/protocols/protocols";
import {
  selectActionPrompt,
  selectDueRegimenIds,
  selectEvents,
  selectIsIdle,
  selectSnapshot,
} from "../../src/store/selectors/sessionSelectors";
import { tickClock } from "../../src/store/thunks/clockThunks";
import { correctEvent, logEvent } from "../../src/store/thunks/eventThunks";
import { answerProtocolStep } from "../../src/store/thunks/protocolThunks";
import { resumeIdleSession } from "../../src/store/thunks/sessionThunks";
import { undoLastTap } from "../../src/store/thunks/undoThunks";
import { parseTable } from "../support/parseTable";
import { relaunchDriver, startDriverSession } from "../support/runtimeDriver";
import { modelPatient } from "./referenceModel";

const TAPS =
  `on, on, off, off, vf, vf, torsades, pea, asystole, shock, shock, shock, cardioversion, pulse,
  stop, epinephrine, amiodarone, lidocaine, atropine, adenosine, diltiazem, metoprolol,
  dismiss epinephrine, finding deepHypothermia, withdraw deepHypothermia, finding cardiacSurgery,
  withdraw cardiacSurgery, finding localAnestheticToxicity, withdraw localAnestheticToxicity`.split(
    /,\s*/,
  );

/** Columns: step, answer, the fact that it states, and the phases in which it is logged. */
const ANSWERS = parseTable(`
  arrestRhythm | shockable | shockable | unknown arrest
  arrestRhythm | nonShockable | nonShockable | unknown arrest
  arrestContinue | rosc | pulse | unknown arrest
  polymorphicShock | pulseLost | arrest | unknown pulse
  cardiovertAf | turnedToVf | vf | unknown pulse
  cardioversionRhythm | svt | svt | unknown pulse
  adenosineGive | revealsFlutter | afOrFlutter | unknown pulse
  adenosineGive | converted | converted | unknown pulse
  blockDropPattern | fixedPr | mobitzTwo | unknown pulse
  tachyStability | unstable | unstable | unknown pulse
  tachyStability | stable | stable | unknown pulse
  adenosineCheck | asthma | finding asthma | unknown pulse
  atropineCheck | transplant | finding transplant | unknown pulse
  afProfile | knownPreexcitation | finding preexcitation | unknown pulse
`);

function createStepArbitrary(kind, weight, fields = {}) {
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) };
}

const stepArbitrary = fc.oneof(
  createStepArbitrary("tap", 12, { fact: fc.constantFrom(...TAPS) }),
  createStepArbitrary("answer", 6, { answer: fc.constantFrom(...ANSWERS) }),
  createStepArbitrary("undo", 1),
  createStepArbitrary("void", 1, { index: fc.nat(12), isVoided: fc.boolean() }),
  createStepArbitrary("move", 1, { index: fc.nat(12), durationMs: fc.nat(200_000) }),
  createStepArbitrary("replace", 1, { index: fc.nat(12), fact: fc.constantFrom(...TAPS) }),
  createStepArbitrary("wait", 2, { durationMs: fc.nat(8000) }),
  createStepArbitrary("sleep", 4, { durationMs: fc.oneof(fc.nat(200_000), fc.constant(900_000)) }),
  createStepArbitrary("shiftClock", 1, { seconds: fc.integer({ min: -3600, max: 3600 }) }),
  createStepArbitrary("relaunch", 1, { durationMs: fc.nat(120_000) }),
);

/** Each applies one step to the app, and the same step to the model's own list of entries. */
const STEP_RUNNERS = {
  async tap(run, { fact }) {
    await run.driver.dispatchAction(logEvent(parseCommand(fact.split(" "))));
    addEntry(run, fact);
  },
  async answer(run, { answer: [nodeId, answerId, fact, phases] }) {
    const { phase, hasFinding } = getModel(run);
    const option = getNode(nodeId).options.find((candidate) => candidate.answerId === answerId);
    await run.driver.dispatchAction(answerProtocolStep({ nodeId, path: [] }, option));
    if (phases.includes(phase) && !hasFinding(fact.replace("finding ", ""))) addEntry(run, fact);
  },
  async undo(run) {
    await run.driver.dispatchAction(undoLastTap());
    Object.assign(run.entries.findLast((entry) => !entry.isVoided) ?? {}, { isVoided: true });
  },
  void: (run, { index, isVoided }) =>
    correctEntry(run, index, { kind: isVoided ? "void" : "restore" }, { isVoided }),
  async move(run, { index, durationMs }) {
    const entry = run.entries[index];
    // An entry that switches CPR stops at its neighbor, which has its own tests.
    if (!entry || ["on", "off", "stop", "pulse"].includes(entry.fact)) return;
    const tMs = Math.max(entry.tMs - durationMs, 0);
    await correctEntry(run, index, { kind: "move", time: { tMs, timing: "live" } }, { tMs });
  },
  replace: (run, { index, fact }) =>
    correctEntry(run, index, { kind: "replace", data: parseCommand(fact.split(" ")) }, { fact }),
  async wait(run, { durationMs }) {
    await jest.advanceTimersByTimeAsync(durationMs);
    run.nowMs += durationMs;
  },
  sleep(run, { durationMs }) {
    run.driver.device.sleepFor(durationMs);
    run.nowMs += durationMs;
  },
  shiftClock: (run, { seconds }) => run.driver.device.shiftWallClock(seconds * 1000),
  async relaunch(run, { durationMs }) {
    run.driver = await relaunchDriver(run.driver.device, durationMs);
    run.nowMs += durationMs;
  },
};

function addEntry(run, fact) {
  run.entries.push({ fact, tMs: run.nowMs, isVoided: false });
}

async function correctEntry(run, index, change, changedFields) {
  if (index >= run.entries.length) return;
  await run.driver.dispatchAction(
    correctEvent(selectEvents(run.driver.getState())[index].id, change),
  );
  Object.assign(run.entries[index], changedFields);
}

function getModel({ entries, nowMs }) {
  return modelPatient(
    entries.filter((entry) => !entry.isVoided).sort((first, second) => first.tMs - second.tMs),
    nowMs,
  );
}

function getDrugsNamedIn(texts) {
  return texts.map((text) => text.split(" ")[0].toLowerCase());
}

/** Returns what the app shows, has just spoken and has scheduled, beside the model's view. */
function observeRun(run) {
  const { device, getState } = run.driver;
  const shownDrugs = getDrugsNamedIn(selectDueRegimenIds(getState()).map(getDrugName));
  const alertTexts = [
    ...device.spokenTexts.splice(0),
    ...device.getPendingNotifications().map(({ title }) => title),
  ];
  return {
    script: run.entries
      .filter((entry) => !entry.isVoided)
      .map(({ fact, tMs }) => `${tMs / 1000} ${fact}`)
      .join(", "),
    nowMs: run.nowMs,
    entryCount: run.entries.length,
    model: getModel(run),
    shownDrugs,
    calledDrugs: [...shownDrugs, ...getDrugsNamedIn(alertTexts)],
    showsShock: selectActionPrompt(getState()).kind === "shock",
    snapshot: selectSnapshot(getState()),
    storedEventCount: device.getStoredEvents().length,
  };
}

/** Runs seeded random sessions, half of which start with a pulse. Observes each after every step. */
export async function observeRandomSessions(sessionCount) {
  const sessions = fc.sample(fc.array(stepArbitrary, { minLength: 40, maxLength: 40 }), {
    seed: 2027,
    numRuns: sessionCount,
    unbiased: true,
  });
  const observations = [];
  for (const [index, steps] of sessions.entries()) {
    const run = { driver: await startDriverSession(), entries: [], nowMs: 0 };
    for (const step of index % 2 === 0 ? steps : [{ kind: "tap", fact: "pulse" }, ...steps]) {
      for (const nextStep of [{ kind: "wait", durationMs: 200 }, step]) {
        await STEP_RUNNERS[nextStep.kind](run, nextStep);
        await run.driver.dispatchAction(
          selectIsIdle(run.driver.getState()) ? resumeIdleSession() : tickClock(),
        );
        observations.push(observeRun(run));
      }
    }
  }
  return observations;
}
