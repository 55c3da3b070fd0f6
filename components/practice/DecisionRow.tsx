import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeDecision } from "../../src/format/describePractice";
import type { StageId } from "../../src/megacode/stages";
import type { Decision } from "../../src/practice/debrief";
import type { ScenarioId } from "../../src/record/megacodeRecord";
import { useReadStep } from "../protocols/useProtocolNavigation";
import { AppText } from "../ui/AppText";
import { MenuItem } from "../ui/MenuItem";

const STATUS_STYLES = {
  right: { icon: "checkmark", tone: "success" },
  late: { icon: "time-outline", tone: "warning" },
  wrong: { icon: "close", tone: "danger" },
  critical: { icon: "alert", tone: "danger" },
} as const;

interface Props {
  scenarioId: ScenarioId;
  stageId: StageId;
  decision: Decision;
}

/** One decision, with its reason. It opens the protocol step that teaches it. */
export function DecisionRow({ scenarioId, stageId, decision }: Props): ReactElement {
  const { t } = useTranslation();
  const readStep = useReadStep();
  const { title, detail, reason } = describeDecision(scenarioId, stageId, decision, t);
  const status = decision.error ? "critical" : decision.status;

  return (
    <MenuItem
      {...STATUS_STYLES[status]}
      title={title}
      subtitle={reason}
      footnote={
        <AppText variant="footnote" weight="semibold" tone={STATUS_STYLES[status].tone}>
          {t("common.labeledValue", { label: t(`practice.statuses.${status}`), value: detail })}
        </AppText>
      }
      onPress={() => readStep(decision.nodeId)}
    />
  );
}
