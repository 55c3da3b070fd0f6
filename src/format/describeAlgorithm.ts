import type { TFunction } from "i18next";
import { ALGORITHM_BOXES } from "../protocols/algorithmBoxes";
import type { Arrow } from "../protocols/algorithms";

const FIGURE = /(\d[\d.–]* (?:mg|mcg|g|L|J)\b(?!\/dL)(?:\/(?:kg|min))*)/;

interface TextPart {
  text: string;
  figureKind?: "dose" | "energy";
}

/** Splits `line` into its doses, its energies and the text between them. */
export function splitFigures(line: string): TextPart[] {
  // `split` puts each captured figure at an odd index.
  return line
    .split(FIGURE)
    .map((text, index) =>
      index % 2 === 0 ? { text } : { text, figureKind: text.endsWith("J") ? "energy" : "dose" },
    );
}

/** Puts each labeled arrow into words: `Can atropine work? No`. */
export function describeArrows(arrows: Arrow[], t: TFunction): string[] {
  return arrows.flatMap(({ sourceId, labelId }) => {
    if (!labelId) return [];
    const label = t(`algorithms.arrows.${labelId}`);
    return ALGORITHM_BOXES[sourceId].kind === "question"
      ? `${t(`algorithms.boxes.${sourceId}.title`)} ${label}`
      : label;
  });
}
