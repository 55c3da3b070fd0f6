import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeItemBasis } from "../../src/format/describeScore";
import type { Grading } from "../../src/megacode/scoring";
import { DIMENSION_IDS } from "../../src/record/megacodeRecord";
import { useAppDispatch } from "../../src/store/hooks";
import { rubricItemMarked } from "../../src/store/slices/activeRecordSlice";
import { CheckItem } from "../ui/CheckItem";
import { Disclosure } from "../ui/Disclosure";
import { ListCard } from "../ui/ListCard";
import { DimensionMeter } from "./DimensionMeter";

export function RubricList({ grading: { items, score } }: { grading: Grading }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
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
              <CheckItem
                key={item.id}
                title={t(`megacode.items.${item.id}`)}
                subtitle={describeItemBasis(item, t)}
                isChecked={item.isPassed}
                onPress={() =>
                  dispatch(
                    rubricItemMarked({
                      sessionId: score.sessionId,
                      itemId: item.id,
                      isPassed: !item.isPassed,
                    }),
                  )
                }
              />
            ))}
        </Disclosure>
      ))}
    </ListCard>
  );
}
