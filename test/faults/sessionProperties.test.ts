import * as fc from "fast-check";
import { parseEvents } from "../../dev/samples/eventScript";
import { isArrestRegimen } from "../../src/drugs/regimens";
import { getLastEntryMs } from "../../src/record/sessionRecord";
import {
  selectElapsedMs,
  selectEvents,
  selectIdleAtMs,
  selectPrompt,
  selectSnapshot,
} from "../../src/store/selectors/sessionSelectors";
import { tickClock } from "../../src/store/thunks/clockThunks";
import {
  logEvent,
  logRhythm,
  moveEvent,
  setEventVoided,
  undoLastEvent,
} from "../../src/store/thunks/eventThunks";
import { HOUR_MS } from "../../src/time/time";
import { relaunchDriver, startDriverSession } from "../support/runtimeDriver";

const TAP_COMMANDS = [
  "on",
  "off",
  "vf",
  "pea",
  "asystole",
  "shock",
  "cardioversion",
  "airway",
  "epinephrine",
  "amiodarone",
  "lidocaine",
  "atropine",
  "adenosine",
  "dismiss epinephrine",
  "dismiss rhythmCheck",
];

function createStepArbitrary(kind, weight, fields = {}) {
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) };
}

const stepArbitrary = fc.oneof(
  createStepArbitrary("tap", 10, { command: fc.constantFrom(...TAP_COMMANDS) }),
  createStepArbitrary("pulse", 2),
  createStepArbitrary("undo", 1),
  createStepArbitrary("void", 2, { eventIndex: fc.nat(9), isVoided: fc.boolean() }),
  createStepArbitrary("move", 2, { eventIndex: fc.nat(9), durationMs: fc.nat(300_000) }),
  createStepArbitrary("wait", 4, { durationMs: fc.nat(8000) }),
  createStepArbitrary("sleep", 3, { durationMs: fc.oneof(fc.nat(240_000), fc.nat(2 * HOUR_MS)) }),
  createStepArbitrary("shiftClock", 1, { seconds: fc.integer({ min: -3600, max: 3600 }) }),
  createStepArbitrary("relaunch", 1, { durationMs: fc.nat(120_000) }),
);

function createAction(step, events) {
  const event = events[step.eventIndex];
  if (step.kind === "tap") {
    const [{ type, payload }] = parseEvents(`0:00 ${step.command}`);
    return logEvent({ type, payload });
  }
  if (step.kind === "pulse") return logRhythm("organized");
  if (step.kind === "undo") return undoLastEvent();
  if (step.kind === "void" && event) return setEventVoided(event.id, step.isVoided);
  if (step.kind === "move" && event) return moveEvent(event.id, event.tMs - step.durationMs);
  return tickClock();
}

/** Runs seeded random sessions, and calls `checkInvariant` after every step of each. */
function checkAfterEveryStep(checkInvariant) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }),
    async (steps) => {
      let driver = await startDriverSession();
      let tapCount = 0;
      for (const step of steps) {
        if (step.kind === "tap" || step.kind === "pulse") tapCount += 1;
        if (step.kind === "wait") await jest.advanceTimersByTimeAsync(step.durationMs);
        if (step.kind === "sleep") driver.device.sleepFor(step.durationMs);
        if (step.kind === "shiftClock") driver.device.shiftWallClock(step.seconds * 1000);
        if (step.kind === "relaunch") driver = await relaunchDriver(driver.device, step.durationMs);
        await driver.dispatchAction(createAction(step, selectEvents(driver.getState())));

        const relaunchApp = async () => {
          driver = await relaunchDriver(driver.device);
          return driver.getState();
        };
        await checkInvariant({
          state: driver.getState(),
          device: driver.device,
          tapCount,
          relaunchApp,
        });
      }
    },
  );
  return fc.assert(property, { seed: 2027, numRuns: 40 });
}

it("loses no stored event", () =>
  checkAfterEveryStep(({ device, tapCount }) => {
    expect(device.getStoredEvents()).toHaveLength(tapCount);
  }));

it("keeps the elapsed time at or after the last stored entry", () =>
  checkAfterEveryStep(({ state, device }) => {
    expect(selectElapsedMs(state)).toBeGreaterThanOrEqual(getLastEntryMs(device.getStoredEvents()));
  }));

it("keeps CCF a whole number from 0 to 100", () =>
  checkAfterEveryStep(({ state }) => {
    expect([null, ...Array(101).keys()]).toContain(selectSnapshot(state).ccfPercent);
  }));

it("prompts for no arrest drug with a pulse", () =>
  checkAfterEveryStep(({ state }) => {
    const { regimenId } = selectPrompt(state);
    const promptsArrestDrug = regimenId !== undefined && isArrestRegimen(regimenId);
    expect(promptsArrestDrug && selectSnapshot(state).phase === "pulse").toBe(false);
  }));

it("schedules exactly the notifications that can still fire", () =>
  checkAfterEveryStep(({ state, device }) => {
    const { reminders, cycle, elapsedMs } = selectSnapshot(state);
    const reminderDelaysMs = reminders
      .filter((reminder) => reminder.state === "waiting")
      .map(({ dueAtMs }) => dueAtMs - elapsedMs);
    const rhythmCheckDelaysMs = cycle.isRunning
      ? [0, 120_000, 240_000].map((offsetMs) => cycle.remainingMs + offsetMs)
      : [];
    const expectedDelaysMs = [...reminderDelaysMs, ...rhythmCheckDelaysMs].filter(
      (delayMs) => elapsedMs + delayMs < selectIdleAtMs(state),
    );
    const pendingDelaysMs = device.getPendingNotifications().map(({ remainingMs }) => remainingMs);
    expect(pendingDelaysMs.sort()).toEqual(expectedDelaysMs.sort());
  }));

it("derives the same state after a relaunch", () =>
  checkAfterEveryStep(async ({ state, relaunchApp }) => {
    const expected = [selectSnapshot(state), selectPrompt(state)];
    const relaunchedState = await relaunchApp();
    expect([selectSnapshot(relaunchedState), selectPrompt(relaunchedState)]).toEqual(expected);
  }));
