import { createPressGuard } from "../../src/input/pressGuard";

function createPress(controlId, startMs, fields = {}) {
  return {
    controlId,
    startMs,
    endMs: startMs,
    position: { x: 0, y: 0 },
    mountedAtMs: -9999,
    timerChangeMs: -Infinity,
    ...fields,
  };
}

let guard;

beforeEach(() => {
  guard = createPressGuard();
});

it.each([
  [699, false],
  [700, true],
])("accepts the same control after %i ms: %s", (startMs, expected) => {
  guard.acceptPress(createPress("cpr", 0));

  expect(guard.acceptPress(createPress("cpr", startMs))).toBe(expected);
});

it.each([
  [399, false],
  [400, true],
])("accepts a touch %i ms after a sheet opened: %s", (startMs, expected) => {
  guard.acceptPress(createPress("drug", 0));
  guard.noteViewOpened(0);

  expect(guard.acceptPress(createPress("dose", startMs))).toBe(expected);
});

it.each([
  [-50, false],
  [599, false],
  [600, true],
])(
  "accepts a touch that began %i ms after a timer's change and ends later: %s",
  (startMs, expected) => {
    expect(guard.acceptPress(createPress("dose", startMs, { endMs: 900, timerChangeMs: 0 }))).toBe(
      expected,
    );
  },
);

it("ignores the control that a closing sheet uncovers under the finger", () => {
  guard.acceptPress(createPress("keepOpen", 0));
  guard.noteViewRevealed(0);

  expect(guard.acceptPress(createPress("cpr", 600))).toBe(false);
});

describe("after a tap that logged", () => {
  beforeEach(() => {
    guard.acceptPress(createPress("pea", 0));
    guard.noteEntryLogged();
  });

  it.each([
    [999, 47, false],
    [1000, 47, true],
    [100, 48, true],
  ])("accepts a new control after %i ms at %i pt: %s", (startMs, x, expected) => {
    expect(
      guard.acceptPress(createPress("next", startMs, { mountedAtMs: 0, position: { x, y: 0 } })),
    ).toBe(expected);
  });

  it("accepts a neighbor that was already there", () => {
    expect(guard.acceptPress(createPress("dose", 300))).toBe(true);
  });
});
