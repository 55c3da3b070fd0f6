import { screen } from "@testing-library/react-native";
import { createLongArrestScript } from "../../dev/samples/sampleScripts";
import { MAX_EVENT_COUNT, MAX_NOTE_LENGTH } from "../../src/input/limits";
import { launchIntoSession, pressControl, pressControls, typeText } from "../support/screenDriver";

async function openSheet(buttonName, script = "0:00 on") {
  const device = await launchIntoSession(script, "1:00");
  await pressControl(buttonName);
  return () => device.getStoredEvents().at(-1);
}

describe("the shock picker", () => {
  it("reads full-width digits as joules", async () => {
    const getLastEvent = await openSheet("Shock");
    await typeText("Other energy (J)", "１７０");
    await pressControl("Log");
    expect(getLastEvent().payload).toEqual({ energyJoules: 170, isSynchronized: false });
  });

  it("names the limit for an impossible energy", async () => {
    await openSheet("Shock");
    await typeText("Other energy (J)", "2000");
    await pressControl("Log");
    expect(screen.getByText("Enter a value from 1 to 999 J.")).toBeOnTheScreen();
  });

  it("defaults to a synchronized shock with a pulse", async () => {
    const getLastEvent = await openSheet("Shock", "0:00 pulse");
    await pressControl("100 J");
    expect(getLastEvent().payload).toEqual({ energyJoules: 100, isSynchronized: true });
  });
});

describe("the drug picker", () => {
  it("offers 150 mg, not maxed, after amiodarone twice and Undo", async () => {
    await launchIntoSession("0:10 amiodarone, 0:20 amiodarone", "1:00");
    await pressControls("Undo", "Drug");
    expect(screen.getByText(/^1 of 2 given/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^150 mg Amiodarone/)).toBeOnTheScreen();
  });

  it("records a dose past the maximum after a confirmation", async () => {
    const getLastEvent = await openSheet("Drug", "0:10 amiodarone, 0:20 amiodarone");
    await pressControls(/^150 mg Amiodarone/, "Log it anyway");
    expect(getLastEvent()).toMatchObject({
      tMs: 61_000,
      payload: { regimenId: "amiodaroneArrest" },
    });
  });

  it("shows a dose of the same drug for another indication", async () => {
    await openSheet("Drug", "0:00 pulse, 0:10 amiodaroneWideComplex, 0:50 vf");
    expect(screen.getByText("150 mg given at 00:10 for another indication")).toBeOnTheScreen();
  });

  it("counts a typed dose toward the chosen regimen", async () => {
    const getLastEvent = await openSheet("Drug");
    await pressControl("Other drug or dose");
    await typeText("Drug name", "lido");
    await pressControl("VF or pVT despite shocks");
    await typeText("Dose, with its unit", " 100 mg ");
    await pressControl("Log dose");
    expect(getLastEvent().payload).toEqual({
      drugId: "lidocaine",
      regimenId: "lidocaineArrest",
      doseText: "100 mg",
    });
  });

  it("logs a drug that is not listed", async () => {
    const getLastEvent = await openSheet("Drug");
    await pressControl("Other drug or dose");
    await typeText("Drug name", "Alteplase");
    await typeText("Dose, with its unit", "50 mg");
    await pressControl("Log dose");
    expect(getLastEvent().payload).toEqual({
      drugId: null,
      regimenId: null,
      doseText: "Alteplase 50 mg",
    });
  });
});

describe("notes", () => {
  it("logs a preset in one tap", async () => {
    const getLastEvent = await openSheet("Note");
    await pressControl("IO access");
    expect(getLastEvent().payload).toEqual({ kind: "preset", preset: "ioAccess" });
  });

  it("shows a logged note as the last entry", async () => {
    await openSheet("Note");
    await typeText("Free text", "已插管");
    await pressControl("Log note");
    expect(screen.getByLabelText("01:00 已插管, Timeline")).toBeOnTheScreen();
  });

  it("says how far a note is over the limit", async () => {
    await openSheet("Note");
    await typeText("Free text", "x".repeat(MAX_NOTE_LENGTH + 3));
    await pressControl("Log note");
    expect(
      screen.getByText("The limit is 250 characters. Remove 3 to save this."),
    ).toBeOnTheScreen();
  });

  it("keeps typed text when discarding it is canceled", async () => {
    await openSheet("Note");
    await typeText("Free text", "Family called");
    await pressControls("Close", "Cancel");
    expect(screen.getByDisplayValue("Family called")).toBeOnTheScreen();
  });

  it("logs a ticked cause", async () => {
    const getLastEvent = await openSheet("Causes");
    await pressControl("Tamponade", "checkbox");
    expect(getLastEvent().payload).toEqual({ kind: "cause", causeId: "tamponade" });
  });
});

it.each([
  [["Entered in error"], { isVoided: true }],
  [["Entered in error", "Restore"], { isVoided: false }],
  [["10 s earlier", "10 s earlier"], { tMs: 20_000, originalTMs: 40_000 }],
  [["1 min earlier"], { tMs: 0, originalTMs: 40_000 }],
  [["1 min earlier", "Reset time"], { tMs: 40_000 }],
])("corrects an entry in the timeline with %j", async (buttonNames, expected) => {
  const getLastEvent = await openSheet(/Timeline$/, "0:40 shock");
  await pressControls("Shock 200 J", ...buttonNames);
  expect(getLastEvent()).toMatchObject(expected);
});

it("refuses an event past the limit with a message", async () => {
  const { script, duration } = createLongArrestScript(MAX_EVENT_COUNT);
  await launchIntoSession(script, duration);
  await pressControl("Epinephrine");
  expect(
    screen.getByText("It holds 2000 entries, all kept. End it and start another."),
  ).toBeOnTheScreen();
});
