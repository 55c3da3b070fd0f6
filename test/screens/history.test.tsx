import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildRecord } from "../../dev/samples/buildRecord";
import { HOUR_MS } from "../../src/time/time";
import { createFakeDevice } from "../support/fakeDevice";
import {
  advanceMs,
  launchApp,
  openTab,
  pressControl,
  pressControls,
  selectSegment,
} from "../support/screenDriver";

/** Each session's figures are worked out by hand in its comment. */
const RECORDS = [
  // CPR 10 s, shock 65 s. Compressions 50 + 120 of 190 s: CCF 89%.
  {
    id: "vf",
    startedAt: "2027-01-09T05:00:00.000Z",
    script: "0:10 on, 1:00 off, 1:02 vf, 1:05 shock, 1:10 on, 3:10 off, 3:20 rosc",
    outcome: "rosc",
    details: { isWitnessed: true, locationId: "ward" },
  },
  // CPR 90 s, shock 150 s. Compressions 60 of 120 s: CCF 50%.
  {
    id: "lateVf",
    startedAt: "2027-01-08T05:00:00.000Z",
    script: "0:05 pvt, 1:30 on, 2:30 off, 2:30 shock, 3:30 rosc",
    outcome: "rosc",
  },
  // CPR 0 s, epinephrine 240 s. The last stop is no pause: CCF 100%.
  {
    id: "pea",
    startedAt: "2026-11-01T05:00:00.000Z",
    script: "0:00 on, 0:20 pea, 4:00 epinephrine, 8:00 off",
    outcome: "terminated",
  },
  {
    id: "svt",
    startedAt: "2026-10-20T05:00:00.000Z",
    script: "0:00 pulse, 0:05 svt, 1:00 cardioversion, 1:10 converted",
  },
  { id: "old", startedAt: "2026-06-01T05:00:00.000Z", script: "0:00 on", outcome: "terminated" },
  {
    id: "training",
    startedAt: "2027-01-09T04:00:00.000Z",
    script: "5:00 on",
    scenarioId: "refractoryVf",
  },
].map(buildRecord);

async function openPatients(records, storage = {}) {
  const device = createFakeDevice({ records });
  Object.entries(storage).forEach(([key, value]) => device.storage.set(key, value));
  await launchApp(device);
  await openTab("History");
  await selectSegment("history-view", "Patients");
  return device;
}

async function exportLines(device) {
  await pressControls("Export");
  return device.sharedFiles[0].content.trim().split("\r\n");
}

describe("Patients, over 90 days", () => {
  let device;
  beforeEach(async () => {
    device = await openPatients(RECORDS, { "session:damaged": "{" });
  });

  it.each([
    "3 arrests · 2 with ROSC",
    "CCF, median 89%",
    "2 unknown",
    "1 unreadable record is not counted.",
  ])('shows "%s"', (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    ["CPR within 1 min", "2 of 3"],
    ["Shock within 2 min", "1 of 2"],
  ])("counts %s as %s", (name, expected) => {
    expect(screen.getByRole("button", { name })).toHaveTextContent(expected, { exact: false });
  });

  it("gives the CCF trend oldest first", () => {
    expect(screen.getByLabelText(/oldest first: 100, 50, 89$/)).toBeOnTheScreen();
  });

  it("lists only the misses of a tapped target", async () => {
    await pressControls("Shock within 2 min");

    expect(screen.getByText(/ arrest$/)).toHaveTextContent("Pulseless VT arrest");
  });

  it("counts another period", async () => {
    await pressControls("90 days");
    await pressControl("All time", "radio");

    expect(screen.getByText("4 arrests · 2 with ROSC")).toBeOnTheScreen();
  });

  it("exports one row per session in view", async () => {
    expect(await exportLines(device)).toEqual([
      "session_id,kind,started_at,duration_s,outcome,location,witnessed,monitored,arrests,any_rosc,first_rhythm,first_arrest_s,first_cpr_s,first_shock_s,first_epinephrine_s,cycles,shocks,cardioversions,epinephrine_doses,ccf_percent,longest_pause_s,pauses_over_10_s,target_cpr,target_shock,target_epinephrine,target_tube,target_witnessed",
      "vf,live,2027-01-09T13:00:00+08:00,600,rosc,ward,yes,unknown,1,yes,vf,200,10,65,,1,1,0,0,89,10,0,met,met,,,met",
      "lateVf,live,2027-01-08T13:00:00+08:00,600,rosc,unknown,unknown,unknown,1,yes,pvt,210,90,150,,1,1,0,0,50,60,1,missed,missed,,,unknown",
      "pea,live,2026-11-01T13:00:00+08:00,600,terminated,unknown,unknown,unknown,1,no,pea,480,0,,240,4,0,0,1,100,,0,met,,met,,unknown",
      "svt,live,2026-10-20T13:00:00+08:00,600,,,,,0,,svt,,,,,,,1,,,,,,,,,",
      "damaged,unreadable,,,,,,,,,,,,,,,,,,,,,,,,,",
    ]);
  });
});

it("counts a single arrest", async () => {
  await openPatients(RECORDS.slice(0, 1));

  expect(screen.getByText("1 arrest · 1 with ROSC")).toBeOnTheScreen();
});

describe("Patients, with only training on the phone", () => {
  beforeEach(() => openPatients(RECORDS.slice(-1)));

  it("says that there are no arrests", () => {
    expect(screen.getByText("No arrests")).toBeOnTheScreen();
  });

  it("has nothing to export", () => {
    expect(screen.getByRole("button", { name: "Export" })).toBeDisabled();
  });
});

it("names the session that it asks to delete", async () => {
  await openPatients(RECORDS);
  fireEvent(screen.getByRole("button", { name: "PEA arrest" }), "accessibilityAction");

  expect(screen.getByText("Delete “PEA arrest” of 1 Nov 2026, 13:00?")).toBeOnTheScreen();
});

it("dates a session as yesterday's when the app returns after midnight", async () => {
  const device = await launchApp(
    createFakeDevice({
      records: [
        buildRecord({
          startedAt: "2027-01-09T05:00:00.000Z",
          script: "0:00 on",
          outcome: "terminated",
        }),
      ],
    }),
  );
  await openTab("History");
  act(() => device.setForeground(false));
  device.shiftWallClock(24 * HOUR_MS);
  act(() => device.setForeground(true));
  await advanceMs(0);

  expect(screen.getByText("Yesterday")).toBeOnTheScreen();
});
