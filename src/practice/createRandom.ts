import { MersenneTwister19937, Random } from "random-js";

/** The same `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  return new Random(MersenneTwister19937.seed(seed));
}
