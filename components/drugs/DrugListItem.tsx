import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  getDrugName,
  getNextDoseText,
  getRegimen,
  getRegimenIdsOfDrug,
  hasReachedMaxDoses,
  type RegimenId,
} from "../../src/drugs/regimens";
import { joinTextParts } from "../../src/format/joinTextParts";
import { findConflict } from "../../src/session/conflicts";
import { getRegimenDoses } from "../../src/session/patient/patientState";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { useTheme } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { ConflictNotice } from "./ConflictNotice";

/** A drug, with the indication and first dose of one of its regimens. */
export function DrugListItem({ regimenId }: { regimenId: RegimenId }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const patient = useAppSelector(selectPatient);
  const { drugId } = getRegimen(regimenId);
  const regimenIds = getRegimenIdsOfDrug(drugId);
  const doseCount = patient.doses.filter((dose) => dose.payload.drugId === drugId).length;
  const isMaxed = regimenIds.some((id) =>
    hasReachedMaxDoses(id, getRegimenDoses(patient, id).length),
  );
  const conflictingId = regimenIds.find((id) => findConflict(patient, id));

  return (
    <Touchable
      style={styles.item}
      onPress={() => navigation.navigate("DrugDetail", { drugId, regimenId })}
    >
      <Column grows style={styles.text}>
        <Row wraps justify="space-between" style={styles.heading}>
          <AppText variant="label">{getDrugName(regimenId)}</AppText>
          <FontScaleLimit maxScale={1.6}>
            <AppText variant="label" tone="drug">
              {getNextDoseText(regimenId, 0)}
            </AppText>
          </FontScaleLimit>
        </Row>
        <AppText variant="footnote" tone="neutral">
          {joinTextParts([
            t(`regimens.${regimenId}.indication`),
            regimenIds.length > 1 && t("drugs.moreUses", { count: regimenIds.length - 1 }),
          ])}
        </AppText>
        {conflictingId && <ConflictNotice regimenId={conflictingId} />}
        {doseCount > 0 && (
          <Row>
            <Badge
              label={joinTextParts([
                t("drugs.given", { doseCount }),
                isMaxed && t("drugs.maxDosesReached"),
              ])}
              tone={isMaxed ? "danger" : "drug"}
            />
          </Row>
        )}
      </Column>
      <Icon name="chevron-forward" color={theme.secondaryText} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.sm,
    minHeight: 60,
    paddingVertical: 10,
  },
  text: { gap: 2 },
  heading: { rowGap: 0 },
});
