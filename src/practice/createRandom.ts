import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

const MAX_SORT_KEY = 2 ** 30;

export interface Random {
  /** Includes both `min` and `max`. */
  drawInteger(min: number, max: number): number;
  /** `items` must not be empty. */
  drawItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** A stored practice case is replayed from its `seed`, so the sequence must never change. */
export function createRandom(seed: number): Random {
  const generator = mersenne(seed);

  const drawInteger = (min: number, max: number): number => uniformInt(generator, min, max);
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
