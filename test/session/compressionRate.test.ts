import { appendRateTap, calculateRateBpm, getRateBand } from "../../src/session/compressionRate";

it("has no rate before the sixth tap", () => {
  expect(calculateRateBpm([0, 500, 1000, 1500, 2000])).toBeNull();
});

it("measures the last six taps only", () => {
  expect(calculateRateBpm(appendRateTap([0, 1500, 2000, 2500, 3000, 3500], 4000))).toBe(120);
});

it("keeps the run across a gap of exactly 2 s", () => {
  expect(appendRateTap([0], 2000)).toEqual([0, 2000]);
});

it("starts a new run after a longer gap", () => {
  expect(appendRateTap([0], 2001)).toEqual([2001]);
});

it.each([
  [99, "slow"],
  [100, "inRange"],
  [120, "inRange"],
  [121, "fast"],
])("classifies %i as %s", (rateBpm, expected) => {
  expect(getRateBand(rateBpm)).toBe(expected);
});
