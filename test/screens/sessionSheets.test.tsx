import { screen } from "@testing-library/react-native";
import { createLongArrestScript } from "../../dev/samples/sampleScripts";
import { MAX_EVENT_COUNT, MAX_NOTE_LENGTH } from "../../src/input/limits";
import {
  advanceTime,
  launchIntoSession,
  pressControl,
  pressControls,
  pressKeys,
  typeText,
} from "../support/screenDriver";

async function openSheet(buttonName, script = "0:00 on") {
  const device = await launchIntoSession(script, "1:00");
  await pressControls(buttonName);
  return () => device.getStoredEvents().at(-1);
}

describe("the shock picker", () => {
  async function typeEnergy(keys) {
    const getLastEvent = await openSheet("Shock");
    await pressControls("Other energy");
    await pressKeys(keys);
    await pressControls("Log shock");
    return getLastEvent;
  }

  it("logs a typed energy at the time that the sheet opened", async () => {
    const getLastEvent = await typeEnergy("170");

    expect(getLastEvent()).toMatchObject({ tMs: 60_000, payload: { energyJoules: 170 } });
  });

  it("names the limit for an impossible energy", async () => {
    await typeEnergy("2000");

    expect(screen.getByText("Enter a value from 1 to 999 J.")).toBeOnTheScreen();
  });

  it("asks about 20 J", async () => {
    await typeEnergy("20");

    expect(screen.getByText("Shock 20 J: was it given?")).toBeOnTheScreen();
  });

  it("keeps the typed energy when that question is canceled", async () => {
    await typeEnergy("20");

    await pressControls("Cancel");

    expect(screen.getByLabelText("Energy, 20 J")).toBeOnTheScreen();
  });

  it("offers 200 J at the check after a confirmed 20 J", async () => {
    await typeEnergy("20");
    await pressControls("Log it anyway");
    await advanceTime("2:00");

    await pressControls("Pause CPR", "VF");

    expect(screen.getByRole("button", { name: "Log 200 J" })).toBeOnTheScreen();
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

  async function typeDose(drugName, keys) {
    const getLastEvent = await openSheet("Drug");
    await pressControls("Other drug or dose");
    await typeText("Drug name", drugName);
    await pressControls("Next");
    await pressKeys(keys);
    await pressControls("Log dose");
    return getLastEvent().payload;
  }

  it.each(["Epinephrine", " ＡＤＲＥＮＡＬＩＮＥ ", "epi", "腎上腺素"])(
    "counts the typed name %j as arrest epinephrine",
    async (drugName) => {
      expect(await typeDose(drugName, "1")).toMatchObject({
        regimenId: "epinephrineArrest",
        amount: { value: 1, unit: "mg" },
      });
    },
  );

  it("keeps the name of a drug that is not listed", async () => {
    expect(await typeDose("Ketamine", "50")).toMatchObject({
      drugId: null,
      drugName: "Ketamine",
      doseText: "50 mg",
    });
  });

  it("logs a dose by weight at once, with no amount", async () => {
    const getLastEvent = await openSheet("Drug");

    await pressControls(/^Amount… Lidocaine/, "Close");

    expect(getLastEvent().payload).toMatchObject({ regimenId: "lidocaineArrest", amount: null });
  });

  it("then takes its amount, and keeps its time", async () => {
    const getLastEvent = await openSheet("Drug");

    await pressControls(/^Amount… Lidocaine/);
    await pressKeys("100");
    await pressControls("Save");

    expect(getLastEvent()).toMatchObject({ tMs: 61_000, payload: { doseText: "100 mg" } });
  });

  it("offers the ends of a short range", async () => {
    const getLastEvent = await openSheet("Drug", "0:00 pulse, 0:10 atrialFibrillation");

    await pressControls(/^2.5 mg Metoprolol/);

    expect(getLastEvent().payload.amount).toEqual({ value: 2.5, unit: "mg" });
  });

  it.each([
    ["0:00 on", "ivIo"],
    ["0:00 on, 0:10 access iv, 0:20 access io", "io"],
  ])('after "%s" gives epinephrine by the route %s', async (script, expected) => {
    const getLastEvent = await openSheet("Drug", script);

    await pressControls(/^1 mg Epinephrine/);

    expect(getLastEvent().payload.route).toBe(expected);
  });

  it("changes the rate of a running infusion", async () => {
    const getLastEvent = await openSheet(
      "Drug",
      "0:00 pulse, 0:10 dopamineBradycardia 5 mcg/kg/min",
    );

    await pressControls("Change, Dopamine infusion");
    await pressKeys("7.5");
    await pressControls("Log dose");

    expect(getLastEvent().payload).toMatchObject({ action: "change", doseText: "7.5 mcg/kg/min" });
  });

  it("stops a running infusion", async () => {
    await openSheet("Drug", "0:00 pulse, 0:10 dopamineBradycardia 5 mcg/kg/min");

    await pressControls("Stop, Dopamine infusion");

    expect(screen.getByText("Given: Dopamine")).toBeOnTheScreen();
  });
});

describe("notes", () => {
  it("logs a preset in one tap", async () => {
    const getLastEvent = await openSheet("Note");
    await pressControl("IO access");
    expect(getLastEvent().payload).toEqual({ route: "io" });
  });

  it("shows a logged note as the last entry", async () => {
    await openSheet("Note");
    await typeText("Free text, with no names", "已插管");
    await pressControl("Log note");
    expect(screen.getByLabelText("01:00 已插管, Timeline")).toBeOnTheScreen();
  });

  it("says how far a note is over the limit", async () => {
    await openSheet("Note");
    await typeText("Free text, with no names", "x".repeat(MAX_NOTE_LENGTH + 3));
    await pressControl("Log note");
    expect(
      screen.getByText("The limit is 250 characters. Remove 3 to save this."),
    ).toBeOnTheScreen();
  });

  it("keeps typed text when discarding it is canceled", async () => {
    await openSheet("Note");
    await typeText("Free text, with no names", "Family called");
    await pressControls("Close", "Cancel");
    expect(screen.getByDisplayValue("Family called")).toBeOnTheScreen();
  });

  it("logs the status of a cause", async () => {
    const getLastEvent = await openSheet("Causes");

    await pressControl("Excluded, Tamponade", "radio");

    expect(getLastEvent().payload).toEqual({ causeId: "tamponade", status: "excluded" });
  });
});

it("keeps a typed note while an EtCO₂ is logged, and logs both", async () => {
  const device = await launchIntoSession("", "1:00");
  await pressControls("Note");
  await typeText("Free text, with no names", "Family called");

  await pressControls("EtCO₂");
  await pressKeys("22");
  await pressControls("Log EtCO₂", "Log note");

  expect(device.getStoredEvents().map(({ payload }) => payload)).toEqual([
    { etco2MmHg: 22 },
    { text: "Family called" },
  ]);
});

describe("vital signs", () => {
  async function submitVitals(keys) {
    const getLastEvent = await openSheet("Vital signs", "0:00 pulse");
    await pressKeys(keys);
    await pressControls("Log vital signs");
    return getLastEvent;
  }

  it("may leave a field out", async () => {
    const getLastEvent = await submitVitals("78 46 38");

    expect(getLastEvent().payload).toEqual({
      systolicMmHg: 78,
      diastolicMmHg: 46,
      heartRateBpm: 38,
      spo2Percent: null,
    });
  });

  it("keep a value out of range in its field", async () => {
    await submitVitals("780 46");

    expect(screen.getByRole("radio", { name: "Systolic, 780 mmHg" })).toBeChecked();
  });

  it("name the fault in swapped pressures", async () => {
    await submitVitals("46 78");

    expect(screen.getByText("The diastolic must be lower than the systolic.")).toBeOnTheScreen();
  });
});

it("refuses an event past the limit with a message", async () => {
  const { script, duration } = createLongArrestScript(MAX_EVENT_COUNT);
  await launchIntoSession(script, duration);
  await pressControl("Epinephrine");
  expect(
    screen.getByText("It holds 2000 entries, all kept. End it and start another."),
  ).toBeOnTheScreen();
});
