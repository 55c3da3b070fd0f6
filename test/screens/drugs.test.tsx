import { screen } from "@testing-library/react-native";
import { createPendingPromise } from "../support/fakeDevice";
import {
  advanceMs,
  expectStep,
  launchApp,
  launchIntoSession,
  openTab,
  pressControl,
  pressControls,
  typeText,
} from "../support/screenDriver";

it("has a state for a search with no match", async () => {
  await launchApp();
  await openTab("Drugs");
  await typeText("Search drugs", "aspirin");
  expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
});

it("opens a protocol step from a search", async () => {
  await launchApp();
  await openTab("Drugs");
  await typeText("Search drugs", "cardioversion");
  await pressControls("Cardiovert the VT");

  expectStep("Cardiovert the VT");
});

it("lists a drug with its first dose", async () => {
  await launchApp();
  await openTab("Drugs");

  expect(screen.getByRole("button", { name: "Atropine" })).toHaveTextContent(/^Atropine1 mg/);
});

it("shows the open session's doses in the list", async () => {
  await launchIntoSession("0:10 amiodarone, 0:20 amiodarone", "0:30");
  await pressControl("Minimise session");
  await openTab("Drugs");
  expect(screen.getByText("2 given · Max doses reached")).toBeOnTheScreen();
});

describe("the official label", () => {
  let labelSource;
  beforeEach(async () => {
    ({ labelSource } = (await launchApp()).services);
    await openTab("Drugs");
    await pressControl("Glucagon");
  });

  it("shows the summary that the source returns", async () => {
    await pressControl("View official label");
    await advanceMs(2000);
    expect(screen.getByText(/^Sample text for glucagon/)).toBeOnTheScreen();
  });

  it("is busy until the timeout", async () => {
    labelSource.getLabelSummary = createPendingPromise;
    await pressControl("View official label");
    await advanceMs(7999);
    expect(screen.getByRole("button", { name: "View official label" })).toBeBusy();
  });

  it("shows the offline message after 8 s", async () => {
    labelSource.getLabelSummary = createPendingPromise;
    await pressControl("View official label");
    await advanceMs(8000);
    expect(screen.getByText("Label unavailable offline")).toBeOnTheScreen();
  });

  it("makes no second request while one is pending", async () => {
    labelSource.getLabelSummary = jest.fn(createPendingPromise);
    await pressControls("View official label", "View official label");
    expect(labelSource.getLabelSummary).toHaveBeenCalledTimes(1);
  });
});
