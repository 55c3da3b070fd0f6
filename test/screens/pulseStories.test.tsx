import { screen } from "@testing-library/react-native";
import { parse } from "csv-parse/sync";
import {
  advanceTime,
  launchIntoSession,
  pressControl,
  pressControls,
  pressKeys,
  pressLastControl,
} from "../support/screenDriver";

async function logVitals(openerName, keys) {
  await pressControls(openerName);
  await pressKeys(keys);
  await pressControls("Log vital signs");
}

/** Ends the session from a protocol step, and returns the `detail` column of its CSV export. */
async function exportDetails(device) {
  await pressControls("Close protocol", "End", "End session", "Export CSV");
  const [{ content }] = device.sharedFiles;
  return parse(content, { bom: true, columns: true }).map((row) => row.detail);
}

let device;
beforeEach(async () => {
  device = await launchIntoSession("0:00 pulse", "0:10");
});

it("tells the story of a stable SVT", async () => {
  await logVitals("Vital signs", "118 76 186 98");
  await pressControls("Rhythm", "SVT", "Stable", "Not converted", "None applies", "Log dose");
  await advanceTime("1:10");
  await pressLastControl("Log dose, Adenosine 12 mg");
  await advanceTime("0:20");
  await pressControls("Converted");

  expect(await exportDetails(device)).toEqual([
    "Pulse present",
    "BP 118/76 · MAP 90 · 186/min · SpO₂ 98%",
    "SVT",
    "Stable",
    "Vagal manoeuvre",
    "Not converted",
    "Adenosine 6 mg [IV · SVT, or stable regular monomorphic wide QRS]",
    "Adenosine 12 mg [IV · SVT, or stable regular monomorphic wide QRS]",
    "Converted",
  ]);
});

it("cardioverts unstable AF in four taps", async () => {
  await pressControls("Rhythm", "AF", "Unstable", "Log shock");

  expect(device.getStoredEvents().at(-1).payload).toEqual({
    energyJoules: 200,
    isSynchronized: true,
  });
});

it("tells the story of unstable AF", async () => {
  await logVitals("Vital signs", "76 40 168");
  await pressControls("Rhythm", "AF", "Unstable", "Log, Sedation or analgesia", "Log shock");
  await pressControls("Not converted", "Log shock", "300 J", "Converted");

  expect(await exportDetails(device)).toEqual([
    "Pulse present",
    "BP 76/40 · MAP 52 · 168/min",
    "Atrial fibrillation",
    "Unstable",
    "Sedation or analgesia",
    "Synchronised shock 200 J",
    "Not converted",
    "Synchronised shock 300 J",
    "Converted",
  ]);
});

it("tells the story of a paced complete block", async () => {
  await logVitals("Vital signs", "70 40 28");
  await pressControls("Rhythm", "Third degree", "Unstable", /^Mobitz II, or wide/, "Start pacing");
  await pressControls("Enter, Rate and current");
  await pressKeys("70 80");
  await pressControls("Log pacing", "Electrical capture", "Pulse matches", "Improved");

  expect(await exportDetails(device)).toEqual([
    "Pulse present",
    "BP 70/40 · MAP 50 · 28/min",
    "Third-degree block",
    "Unstable",
    "Mobitz II, or wide 2:1 or third-degree block",
    "Pacing started · 70/min · 80 mA",
    "Pacing · electrical capture",
    "Pacing · capture with a matching pulse",
    "Improved",
  ]);
});

it("tells the story of hypotension after ROSC", async () => {
  await pressControls("Pulse lost: start CPR", "Pause CPR", "ROSC", "Post-ROSC care");
  await logVitals("Enter, Vital signs", "80 44 112");
  await pressControls("MAP under 65", /^Log dose, Norepinephrine/);
  await pressKeys("0.1");
  await pressControls("Save", "MAP 65 or more");

  expect((await exportDetails(device)).slice(3)).toEqual([
    "ROSC",
    "BP 80/44 · MAP 56 · 112/min",
    "MAP under 65",
    "Norepinephrine infusion started 0.1 mcg/kg/min [IV · Low pressure after ROSC]",
    "MAP 65 or more",
  ]);
});

it("stops asking about atropine once pacing is logged from the Live Session", async () => {
  await launchIntoSession("0:00 pulse", "0:10");
  await pressControls("Rhythm", "Third degree", /^Unstable, /, "Close protocol", /Pacing/);

  await pressControl("Pulse matches", "radio");
  await pressControls("Log pacing");

  expect(screen.getByText("Set 5–\u206010 mA above capture")).toBeOnTheScreen();
});
