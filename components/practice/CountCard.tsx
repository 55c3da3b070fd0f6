import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { NumericReadout } from "../ui/NumericReadout";
import { ProgressRing } from "../ui/ProgressRing";
import { Column, Row } from "../ui/Stack";

interface Props {
  rightCount: number;
  totalCount: number;
  title: string;
  children?: ReactNode;
}

/** "10 of 12" in a ring. */
export function CountCard({ rightCount, totalCount, title, children }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <FontScaleLimit maxScale={1.2}>
        <Row gap="lg" accessible>
          <ProgressRing
            progress={rightCount / totalCount}
            size={92}
            strokeWidth={9}
            tone={rightCount === totalCount ? "success" : "warning"}
          >
            <NumericReadout value={String(rightCount)} fontSize={26} align="center" />
            <AppText variant="caption" tone="neutral">
              {t("practice.ofTotal", { totalCount })}
            </AppText>
          </ProgressRing>
          <Column grows gap="xs" align="flex-start">
            <AppText variant="heading">{title}</AppText>
            {children}
          </Column>
        </Row>
      </FontScaleLimit>
    </Card>
  );
}
