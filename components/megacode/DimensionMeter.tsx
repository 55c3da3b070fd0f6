import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MAX_DIMENSION_POINTS, MIN_DIMENSION_POINTS } from "../../src/megacode/verdict";
import type { DimensionId } from "../../src/record/megacodeRecord";
import { AppText } from "../ui/AppText";
import { ProgressBar } from "../ui/ProgressBar";
import { Column, Row } from "../ui/Stack";

interface Props {
  dimensionId: DimensionId;
  points: number;
}

export function DimensionMeter({ dimensionId, points }: Props): ReactElement {
  const { t } = useTranslation();
  const isLow = points < MIN_DIMENSION_POINTS;
  return (
    <Column gap="xs">
      <Row>
        <Column grows>
          <AppText variant="label">{t(`megacode.dimensions.${dimensionId}`)}</AppText>
        </Column>
        <AppText variant="label" tone={isLow ? "warning" : undefined} isTabular>
          {points} / {MAX_DIMENSION_POINTS}
        </AppText>
      </Row>
      <ProgressBar progress={points / MAX_DIMENSION_POINTS} tone={isLow ? "warning" : "primary"} />
    </Column>
  );
}
