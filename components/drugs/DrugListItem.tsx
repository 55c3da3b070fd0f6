import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type DrugClass, type DrugId, DRUGS } from "../../src/drugs/drugs";
import { getRegimenIdsOfDrug, hasReachedMaxDoses } from "../../src/drugs/regimens";
import { joinTextParts } from "../../src/format/joinTextParts";
import { findConflict } from "../../src/session/conflicts";
import { getRegimenDoses } from "../../src/session/patient/patientState";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { Badge } from "../ui/Badge";
import type { IconName } from "../ui/Icon";
import { MenuItem } from "../ui/MenuItem";
import { Column } from "../ui/Stack";
import { ConflictNotice } from "./ConflictNotice";

const CLASS_ICONS: Record<DrugClass, IconName> = {
  vasopressor: "needle",
  antiarrhythmic: "pulse",
  anticholinergic: "trending-up",
  calciumChannelBlocker: "trending-down",
  betaBlocker: "trending-down",
  electrolyte: "water-outline",
  fibrinolytic: "git-merge-outline",
  antidote: "shield-checkmark-outline",
};

export function DrugListItem({ drugId }: { drugId: DrugId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patient = useAppSelector(selectPatient);
  const { name, drugClass } = DRUGS[drugId];
  const regimenIds = getRegimenIdsOfDrug(drugId);
  const [mainIndication, ...otherIndications] = regimenIds.map((regimenId) =>
    t(`regimens.${regimenId}.indication`),
  );
  const doseCount = patient.doses.filter((dose) => dose.payload.drugId === drugId).length;
  const isMaxed = regimenIds.some((regimenId) =>
    hasReachedMaxDoses(regimenId, getRegimenDoses(patient, regimenId).length),
  );
  const conflictingId = regimenIds.find((regimenId) => findConflict(patient, regimenId));
  const badgeLabel = joinTextParts([
    t("drugs.given", { doseCount }),
    isMaxed && t("drugs.maxDosesReached"),
  ]);

  return (
    <MenuItem
      icon={CLASS_ICONS[drugClass]}
      tone="drug"
      title={name}
      subtitle={joinTextParts([
        mainIndication,
        otherIndications.length > 0 && t("drugs.moreUses", { useCount: otherIndications.length }),
      ])}
      footnote={
        (doseCount > 0 || conflictingId) && (
          <Column grows gap="xs" align="flex-start">
            {conflictingId && <ConflictNotice regimenId={conflictingId} />}
            {doseCount > 0 && <Badge label={badgeLabel} tone={isMaxed ? "danger" : "drug"} />}
          </Column>
        )
      }
      onPress={() => navigation.navigate("DrugDetail", { drugId })}
    />
  );
}
