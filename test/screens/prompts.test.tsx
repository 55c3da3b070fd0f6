import { screen } from "@testing-library/react-native";
import {
  advanceMs,
  launchIntoSession,
  pressControl,
  pressControls,
  selectSegment,
} from "../support/screenDriver";
import { createShockCycles } from "../support/sessionBuilders";

function expectButton(name) {
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
}

it.each(["Log 200 J", "Log dose, Epinephrine 1 mg"])(
  'shows "%s" when VF has waited 15 s and epinephrine is due',
  async (name) => {
    await launchIntoSession("0:00 on, 1:00 epinephrine, 3:50 off, 3:53 vf, 3:55 on", "4:30");

    expectButton(name);
  },
);

describe("a re-arrest with no rhythm after three shocks", () => {
  beforeEach(async () => {
    await launchIntoSession(
      `0:00 on, ${createShockCycles("0:30", "2:37", "4:44")}, 5:00 epinephrine, 5:11 rosc`,
      "6:00",
    );
    await pressControls("Pulse lost: start CPR");
  });

  it("asks for the rhythm", () => {
    expectButton("Check the rhythm");
  });

  it("offers no amiodarone", () => {
    expect(screen.queryByText(/Amiodarone/)).not.toBeOnTheScreen();
  });

  it("empties the Rhythm tile", () => {
    expect(screen.getByRole("button", { name: "Rhythm" })).toHaveTextContent(/Rhythm—/);
  });
});

describe("two due doses", () => {
  beforeEach(() => launchIntoSession("0:00 on, 0:10 amiodarone, 0:20 epinephrine", "3:30"));

  it("keep the one that fell due first in front", () => {
    expectButton("Log dose, Amiodarone 150 mg");
  });

  it('show the other on a tap on "1 of 2"', async () => {
    await pressControl("1 of 2");

    expectButton("Log dose, Epinephrine 1 mg");
  });
});

describe("diltiazem after metoprolol", () => {
  let device;

  beforeEach(async () => {
    device = await launchIntoSession(
      "0:00 pulse, 0:10 atrialFibrillation, 1:00 metoprolol 5 mg",
      "5:00",
    );
    await pressControls("Drug");
  });

  it("is listed with the reason", () => {
    expect(screen.getByText("Avoid after metoprolol")).toBeOnTheScreen();
  });

  it("asks first", async () => {
    await pressControls(/^Amount… Diltiazem/);

    expect(screen.getByText("Diltiazem: was it given?")).toBeOnTheScreen();
  });

  it("leaves neither scheduled once it is logged", async () => {
    await pressControls(/^Amount… Diltiazem/, "Log it anyway");

    expect(device.getPendingNotifications()).toEqual([]);
  });
});

describe("a core temperature under 30 °C in PEA", () => {
  async function chooseCircumstance(answer) {
    await launchIntoSession("0:00 on, 0:10 pea", "0:20");
    await pressControls("Causes");
    await selectSegment("cause-list", "Special");
    await pressControl("Core temperature under 30 °C", "checkbox");
    await advanceMs(400);
    await pressControls(answer, "Close");
  }

  it("changes nothing until it is confirmed", async () => {
    await chooseCircumstance("Cancel");

    expectButton("Log dose, Epinephrine 1 mg");
  });

  it("says that epinephrine is on hold, and why", async () => {
    await chooseCircumstance("Confirm");

    expect(screen.getByRole("button", { name: "On hold: Epinephrine" })).toHaveTextContent(
      /Avoid under 30 °C/,
    );
  });

  it("releases epinephrine at 30 °C", async () => {
    await chooseCircumstance("Confirm");

    await pressControls(/^30 °C yet/, "30 °C or more");

    expectButton("Log dose, Epinephrine 1 mg");
  });
});

it("logs nothing when the airway hint is opened", async () => {
  const device = await launchIntoSession("0:00 on, 0:10 shock, 0:20 access", "0:30");

  await pressControls("Consider an airway");

  expect(device.getStoredEvents()).toHaveLength(3);
});

it("leads from a pulse through its rhythm and its stability to the treatment", async () => {
  await launchIntoSession("0:00 pulse", "0:30");

  await pressControls("What is the rhythm?", "SVT", "Stable");

  expect(screen.getByRole("heading", { name: "Try a modified Valsalva" })).toBeOnTheScreen();
});
