import type { ReactElement } from "react";
import type { Grading } from "../../src/megacode/scoring";
import { DIMENSION_IDS } from "../../src/record/megacodeRecord";
import type { MegacodeSession } from "../../src/record/sessionRecord";
import { Disclosure } from "../ui/Disclosure";
import { ListCard } from "../ui/ListCard";
import { DimensionMeter } from "./DimensionMeter";
import { RubricItem } from "./RubricItem";

interface Props {
  session: MegacodeSession;
  grading: Grading;
}

export function RubricList({ session, grading: { items, score } }: Props): ReactElement {
  return (
    <ListCard>
      {DIMENSION_IDS.map((dimensionId) => (
        <Disclosure
          key={dimensionId}
          isInitiallyOpen
          summary={
            <DimensionMeter dimensionId={dimensionId} points={score.dimensions[dimensionId]} />
          }
        >
          {items
            .filter((item) => item.dimensionId === dimensionId)
            .map((item) => (
              <RubricItem key={item.id} session={session} item={item} />
            ))}
        </Disclosure>
      ))}
    </ListCard>
  );
}
