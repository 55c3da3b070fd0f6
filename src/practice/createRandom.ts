import { mersenne, unsafeUniformIntDistribution } from "pure-rand";

const MAX_SORT_KEY = 2 ** 30;

export interface Random {
  /** Includes both `min` and `max`. */
  drawInteger(min: number, max: number): number;
  /** `items` must not be empty. */
  drawItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** The same `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  // "Unsafe" means only that the call advances `generator` in place.
  const drawInteger = (min: number, max: number): number =>
    unsafeUniformIntDistribution(min, max, generator);
  return {
    drawInteger,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)] as Item,
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: drawInteger(0, MAX_SORT_KEY) }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item),
  };
}
