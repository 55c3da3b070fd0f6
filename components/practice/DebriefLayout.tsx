import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Debrief } from "../../src/practice/debrief";
import type { MegacodeRecord } from "../../src/record/sessionRecord";
import { reviewRecord } from "../../src/review/sessionReview";
import { ScreenLayout } from "../layout/ScreenLayout";
import { ExportButtons } from "../review/ExportButtons";
import { OverviewCard } from "../review/OverviewCard";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { SectionLabel } from "../ui/SectionLabel";
import { TitleBar } from "../ui/TitleBar";
import { DebriefView } from "./DebriefView";
import { RetryButtons } from "./RetryButtons";

interface Props {
  record: MegacodeRecord;
  debrief: Debrief;
  deleteButton: ReactNode;
}

/** Takes the place of Session Review for a practice run. */
export function DebriefLayout({ record, debrief, deleteButton }: Props): ReactElement {
  const { t } = useTranslation();
  const { scenarioId, practice, outcome } = record.session;

  return (
    <ScreenLayout
      header={
        <TitleBar
          overline={t(`scenarios.cases.${scenarioId}.title`)}
          title={t("practice.debrief")}
          trailing={deleteButton}
        />
      }
      footer={<RetryButtons scenarioId={scenarioId} isCoached={practice?.isCoached ?? false} />}
    >
      <DebriefView scenarioId={scenarioId} debrief={debrief} />
      <SectionLabel>{t("practice.asLogged")}</SectionLabel>
      <OverviewCard review={reviewRecord(record)} outcome={outcome} />
      <FontScaleLimit maxScale={1.3}>
        <ExportButtons record={record} />
      </FontScaleLimit>
    </ScreenLayout>
  );
}
