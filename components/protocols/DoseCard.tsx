import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  getDrugName,
  getNextDoseText,
  getRegimen,
  hasReachedMaxDoses,
  type RegimenId,
} from "../../src/drugs/regimens";
import { describeSchedule } from "../../src/format/describeDose";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { useAppSelector } from "../../src/store/hooks";
import { selectDoseCount, selectHasOpenSession } from "../../src/store/selectors/sessionSelectors";
import { DoseHistory } from "../drugs/DoseHistory";
import { useLogNextDose } from "../session/useLogTreatment";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { TreatmentCard } from "./TreatmentCard";

/** Shows a regimen's next dose, links to the drug, and logs the dose to an open session. */
export function DoseCard({ regimenId }: { regimenId: RegimenId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logNextDose = useLogNextDose();
  const hasOpenSession = useAppSelector(selectHasOpenSession);
  const doseCount = useAppSelector((state) => selectDoseCount(state, regimenId));
  const name = getDrugName(regimenId);
  const doseText = getNextDoseText(regimenId, doseCount);

  const logButton = (
    <Button
      label={t("session.prompts.logDose")}
      aria-label={`${t("session.prompts.logDose")}, ${name} ${doseText}`}
      tone="drug"
      variant={hasReachedMaxDoses(regimenId, doseCount) ? "outlined" : "solid"}
      size="medium"
      guardMs={LOG_GUARD_MS}
      onPress={() => logNextDose(regimenId)}
    />
  );
  return (
    <TreatmentCard
      tone="drug"
      name={name}
      amount={doseText}
      logButton={hasOpenSession && logButton}
      onOpen={() =>
        navigation.navigate("DrugDetail", { drugId: getRegimen(regimenId).drugId, regimenId })
      }
    >
      <AppText variant="footnote" weight="semibold">
        {t(`regimens.${regimenId}.indication`)}
      </AppText>
      <AppText variant="footnote" tone="neutral">
        {describeSchedule(regimenId, t)}
      </AppText>
      <DoseHistory regimenId={regimenId} />
    </TreatmentCard>
  );
}
