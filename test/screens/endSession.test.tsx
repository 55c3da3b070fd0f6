import { screen } from "@testing-library/react-native";
import { getRecordedMs } from "../../src/record/sessionRecord";
import {
  endSessionAs,
  launchIntoSession,
  pressControl,
  pressControls,
} from "../support/screenDriver";

it("stores the outcome and the duration", async () => {
  const device = await launchIntoSession("0:00 on", "25:00");

  await endSessionAs("Transferred");

  expect(device.getStoredRecords()[0].session).toMatchObject({
    outcome: "transferred",
    endedAt: "2027-01-09T07:00:01.000Z",
  });
});

it("ends nothing when only an outcome is chosen", async () => {
  const device = await launchIntoSession("0:00 on", "1:00");
  await pressControls("End");

  await pressControl("Transferred", "radio");
  await pressControls("Keep the session open");

  expect(device.getStoredRecords()[0].session.endedAt).toBeNull();
});

it.each([
  ["0:00 on, 0:30 rosc", "ROSC"],
  ["0:00 on, 0:30 stop", "Terminated"],
  ["0:00 pulse", "No arrest"],
])('after "%s" preselects %s', async (script, expected) => {
  await launchIntoSession(script, "1:00");

  await pressControls("End");

  expect(screen.getByRole("radio", { name: expected })).toBeChecked();
});

it("shows a ROSC time in Review for a session ended as ROSC with no entry for it", async () => {
  await launchIntoSession("0:00 on, 2:03 off", "3:30");

  await endSessionAs("ROSC");

  expect(screen.getByText("Cardiac arrest, ROSC after 2 min 3 s")).toBeOnTheScreen();
});

it("stores a changed time of the stop", async () => {
  const device = await launchIntoSession("0:00 on, 2:00 off", "5:00");

  await pressControls("End", "Stopped at 14:57:00", "+1 min", "End session");

  expect(device.getStoredRecords()[0].session.arrestEndMs).toBe(180_000);
});

it('keeps the session open and quiet after "Stop cues only"', async () => {
  await launchIntoSession("0:00 on, 0:10 epinephrine, 2:00 off", "5:00");

  await pressControls("End", "Stop cues only");

  expect(screen.getByRole("button", { name: "Stopped at 14:57" })).toHaveTextContent(
    /1 detail is missing/,
  );
});

it("stores the optional details", async () => {
  const device = await launchIntoSession("0:00 on, 0:30 rosc", "1:00");
  await pressControls("End", "Witnessed, monitored, place");

  await pressControl("Not witnessed", "radio");
  await pressControl("Ward", "radio");
  await pressControls("Done", "End session");

  expect(device.getStoredRecords()[0].session.details).toEqual({
    isWitnessed: false,
    locationId: "ward",
  });
});

describe("a session left open for a day after a ROSC", () => {
  let device;

  beforeEach(async () => {
    device = await launchIntoSession("0:00 on, 1:00 epinephrine, 4:30 rosc", "1440:00");
  });

  it("puts a new patient's CPR in a new record", async () => {
    await pressControls("Pulse lost: start CPR", "Start a new session");

    expect(device.getStoredRecords().map(({ events }) => events.length)).toEqual([3, 1]);
  });

  it("takes the entry once it is resumed", async () => {
    await pressControls("Pulse lost: start CPR", "Resume this session");

    expect(device.getStoredRecords().map(({ events }) => events.length)).toEqual([4]);
  });

  it.each([[["End", "End session"]], [["End…", "End session"]], [["New", "End and start new"]]])(
    "ends at its last entry with %j",
    async (buttonNames) => {
      await pressControls(...buttonNames);

      expect(getRecordedMs(device.getStoredRecords()[0])).toBe(270_000);
    },
  );
});
