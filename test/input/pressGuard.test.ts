import { createPressGuard } from "../../src/input/pressGuard";

const FIRST_PRESS = { controlId: "first", timeMs: 0, guardMs: 700, position: { x: 100, y: 100 } };

it.each([
  ["rejects the same control at 699 ms", { timeMs: 699, position: null }, false],
  ["accepts the same control at 700 ms", { timeMs: 700 }, true],
  ["rejects another control under the same finger", { controlId: "second", timeMs: 200 }, false],
  [
    "accepts another control elsewhere",
    { controlId: "second", timeMs: 200, position: { x: 100, y: 160 } },
    true,
  ],
  [
    "accepts another control from a screen reader",
    { controlId: "second", timeMs: 200, position: null },
    true,
  ],
])("%s", (_name, secondPress, expected) => {
  const acceptPress = createPressGuard();
  acceptPress(FIRST_PRESS);
  expect(acceptPress({ ...FIRST_PRESS, ...secondPress })).toBe(expected);
});
