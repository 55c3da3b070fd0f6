import { fireEvent, screen } from "@testing-library/react-native";
import { buildRecord } from "../../dev/samples/buildRecord";
import { REFRACTORY_VF_SCRIPT } from "../../dev/samples/sampleScripts";
import { MAX_SESSION_NOTES_LENGTH } from "../../src/input/limits";
import { createFakeDevice, createPendingPromise, rejectCall } from "../support/fakeDevice";
import {
  advanceMs,
  launchApp,
  launchIntoReview,
  launchIntoSession,
  openTab,
  pressControl,
  pressControls,
  typeText,
} from "../support/screenDriver";

describe("Session Review", () => {
  let device;
  beforeEach(async () => {
    device = await launchIntoReview({
      script: REFRACTORY_VF_SCRIPT,
      duration: "12:40",
      outcome: "rosc",
      notes: "Witnessed",
    });
  });

  it("shows the summary figures", () => {
    const expectedTexts = [
      "VF arrest, ROSC after 9 min 36 s",
      "12 min 40 s in all · 4 cycles",
      "4 · 200 J",
      "2 mg, 2 doses",
      "90%",
      "4 s",
      "46 s",
      "3 min 20 s",
      "At +04:57 · 1 over 10 s",
    ];
    expect(expectedTexts.filter((text) => screen.queryByText(text) === null)).toEqual([]);
  });

  it("gives the chart a text alternative", () => {
    expect(
      screen.getByLabelText(/^Chart of twelve minutes.*Rhythms: VF, Pulse present\. Shocks: 4/),
    ).toBeOnTheScreen();
  });

  it("saves notes as they are typed", async () => {
    await typeText("Notes", "Handed over to ICU");
    expect(device.getStoredRecords()[0].session.notes).toBe("Handed over to ICU");
  });

  it("keeps the saved notes when the text passes the limit", async () => {
    await typeText("Notes", "x".repeat(MAX_SESSION_NOTES_LENGTH + 1));
    expect(device.getStoredRecords()[0].session.notes).toBe("Witnessed");
  });

  it("says why it does not export while the notes pass the limit", async () => {
    await typeText("Notes", "x".repeat(MAX_SESSION_NOTES_LENGTH + 1));
    await pressControl("Export text");

    expect(screen.getByText("Not exported: the notes are too long")).toBeOnTheScreen();
    expect(device.sharedFiles).toEqual([]);
  });

  it.each([
    ["Cancel", 1],
    ["Delete", 0],
  ])('answering "%s" to Delete leaves %i records', async (answer, expectedCount) => {
    await pressControls("Delete", answer);
    expect(device.getStoredRecords()).toHaveLength(expectedCount);
  });

  it('shows "Export failed" when the file cannot be written', async () => {
    device.services.fileCache.writeFile = rejectCall;
    await pressControl("Export text");
    expect(screen.getByText("Export failed")).toBeOnTheScreen();
  });

  it("opens no second share sheet while one is open", async () => {
    device.services.shareFile = jest.fn(createPendingPromise);
    await pressControls("Export text", "Export CSV");
    expect(device.services.shareFile).toHaveBeenCalledTimes(1);
  });
});

it("shows no NaN and no 0% for a session with no events", async () => {
  await launchIntoReview({ duration: "0:00" });
  expect(screen.queryByText(/NaN|^0%$/)).not.toBeOnTheScreen();
});

describe("History", () => {
  async function openHistory(device) {
    await launchApp(device);
    await openTab("History");
  }

  it("groups sessions by day, newest first", async () => {
    const startTimes = [
      "2027-01-08T15:59:00.000Z",
      "2026-12-25T01:00:00.000Z",
      "2027-01-08T16:00:00.000Z",
    ];
    await openHistory(
      createFakeDevice({
        records: startTimes.map((startedAt) => buildRecord({ id: startedAt, startedAt })),
      }),
    );
    expect(screen.getAllByRole("heading").flatMap((heading) => heading.props.children)).toEqual([
      "History",
      "Today",
      "Yesterday",
      "25 Dec 2026",
    ]);
  });

  it("deletes through the screen-reader action", async () => {
    const device = createFakeDevice({ records: [buildRecord()] });
    await openHistory(device);
    fireEvent(screen.getByRole("button", { name: "Live session" }), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await advanceMs(400);
    await pressControl("Delete");
    expect(device.getStoredRecords()).toEqual([]);
  });

  it("shows an unreadable record as such", async () => {
    const device = createFakeDevice();
    device.storage.set("session:damaged", "{");
    await openHistory(device);
    expect(screen.getByText("This record cannot be read")).toBeOnTheScreen();
  });

  describe("with an open session", () => {
    beforeEach(async () => {
      await launchIntoSession("0:00 on", "0:30");
      await pressControl("Minimise session");
      await openTab("History");
    });

    it("resumes it on a tap", async () => {
      await pressControl("Open");
      expect(screen.getByRole("button", { name: "Pause CPR" })).toBeOnTheScreen();
    });

    it("offers no Delete action for it", () => {
      expect(screen.getByRole("button", { name: "Open" })).not.toHaveProp("accessibilityActions");
    });
  });
});
