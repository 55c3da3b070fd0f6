import { observeRandomSessions } from "./randomSessions";
import { ARREST_DRUGS } from "./referenceModel";

let observations;

beforeAll(async () => {
  observations = await observeRandomSessions(200);
});

it.each([
  [
    "calls for an arrest dose outside an arrest",
    ({ model, calledDrugs }) =>
      model.phase !== "arrest" && calledDrugs.some((drug) => ARREST_DRUGS.includes(drug)),
  ],
  [
    "calls for a conflicting dose",
    ({ model, calledDrugs }) => calledDrugs.some((drug) => model.conflictingDrugs.includes(drug)),
  ],
  [
    "calls for a shock for a rhythm that is not shockable",
    ({ model, showsShock }) => showsShock && !model.isShockable,
  ],
  [
    "calls for a shock that is not owed",
    ({ model, showsShock }) => showsShock && !model.isShockOwed,
  ],
  ["omits an owed shock", ({ model, showsShock }) => model.isShockOwed && !showsShock],
  [
    "omits a due epinephrine",
    ({ model, shownDrugs }) => model.isEpinephrineDue && !shownDrugs.includes("epinephrine"),
  ],
  [
    "speaks or schedules anything after a stop",
    ({ model, calledDrugs }) => model.phase === "stopped" && calledDrugs.length > 0,
  ],
  ["loses or adds an event", ({ entryCount, storedEventCount }) => entryCount !== storedEventCount],
  ["loses or gains time", ({ nowMs, snapshot }) => snapshot.elapsedMs !== nowMs],
  [
    "shows a CCF outside 0 to 100",
    ({ snapshot }) => ![null, ...Array(101).keys()].includes(snapshot.ccfPercent),
  ],
])("never %s", (_name, isViolation) => {
  expect(
    observations
      .filter(isViolation)
      .slice(0, 1)
      .map(({ script, nowMs }) => ({ script, nowMs })),
  ).toEqual([]);
});

it.each([
  "epinephrine",
  "amiodarone",
  "lidocaine",
  "magnesium",
  "atropine",
  "adenosine",
  "diltiazem",
  "metoprolol",
])("reaches states in which %s is due", (drug) => {
  expect(observations.filter(({ shownDrugs }) => shownDrugs.includes(drug)).length).toBeGreaterThan(
    5,
  );
});

it("reaches states in which a shock is owed", () => {
  expect(observations.filter(({ model }) => model.isShockOwed).length).toBeGreaterThan(100);
});
