import { createRandom } from "../../src/practice/createRandom";

it("draws the low bytes of the MT19937 reference sequence for seed 5489", () => {
  const random = createRandom(5489);

  expect(Array.from({ length: 3 }, () => random.drawInteger(0, 255))).toEqual(
    [3499211612, 581869302, 3890346734].map((output) => output % 256),
  );
});
