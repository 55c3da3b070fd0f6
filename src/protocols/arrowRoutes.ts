import type { Algorithm, AlgorithmCell, Arrow } from "./algorithms";

/** An arrow with its course. Horizontal positions are in percent of the width. */
export interface ArrowRoute extends Arrow {
  sourceRowIndex: number;
  targetRowIndex: number;
  startX: number;
  endX: number;
}

/** An arrow runs straight down where its two cells overlap, and otherwise from center to center. */
export function routeArrows(algorithm: Algorithm): ArrowRoute[] {
  const cells = algorithm.flatMap((row, rowIndex) => row.map((cell) => ({ ...cell, rowIndex })));

  return cells.flatMap((target) =>
    target.arrows.map((arrow) => {
      const source = cells.find(({ boxIds }) => boxIds.includes(arrow.sourceId));
      if (!source) throw new Error(`No cell of the algorithm holds sourceId "${arrow.sourceId}"`);

      const straightX = arrow.bypassX ?? findOverlapCenter(source.span, target.span);
      return {
        ...arrow,
        sourceRowIndex: source.rowIndex,
        targetRowIndex: target.rowIndex,
        startX: straightX ?? getCenter(source.span),
        endX: straightX ?? getCenter(target.span),
      };
    }),
  );
}

function findOverlapCenter(
  first: AlgorithmCell["span"],
  second: AlgorithmCell["span"],
): number | null {
  const left = Math.max(first[0], second[0]);
  const right = Math.min(first[1], second[1]);
  return left < right ? getCenter([left, right]) : null;
}

function getCenter([left, right]: AlgorithmCell["span"]): number {
  return (left + right) / 2;
}
