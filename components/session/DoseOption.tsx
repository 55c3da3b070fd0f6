import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  getDrugName,
  getNextDoseText,
  getRegimen,
  hasReachedMaxDoses,
  type RegimenId,
} from "../../src/drugs/regimens";
import { describeRoute } from "../../src/format/describeDose";
import { joinTextParts } from "../../src/format/joinTextParts";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { getRegimenDoses } from "../../src/session/treatments";
import { useAppSelector } from "../../src/store/hooks";
import { selectDoses } from "../../src/store/selectors/sessionSelectors";
import { formatOffset } from "../../src/time/formatTime";
import { createStylesHook } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { DoseHistory } from "../drugs/DoseHistory";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";

interface Props {
  regimenId: RegimenId;
  onPress: () => void;
}

/** A row of the drug picker, with the regimen's next dose already chosen. */
export function DoseOption({ regimenId, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const doses = useAppSelector(selectDoses);
  const doseCount = getRegimenDoses(doses, regimenId).length;
  const doseText = getNextDoseText(regimenId, doseCount);
  const indication = t(`regimens.${regimenId}.indication`);
  const otherRegimenDose = doses.findLast(
    ({ payload }) =>
      payload.drugId === getRegimen(regimenId).drugId && payload.regimenId !== regimenId,
  );

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label">{getDrugName(regimenId)}</AppText>
        <AppText variant="footnote" tone="neutral">
          {joinTextParts([indication, describeRoute(regimenId, t)])}
        </AppText>
        <DoseHistory regimenId={regimenId} />
        {otherRegimenDose && (
          <AppText variant="footnote" tone="warning">
            {t("sheets.drug.givenForOtherIndication", {
              doseText: otherRegimenDose.payload.doseText,
              offset: formatOffset(otherRegimenDose.tMs),
            })}
          </AppText>
        )}
      </View>
      <Button
        label={doseText}
        aria-label={`${doseText} ${getDrugName(regimenId)}, ${indication}`}
        tone="drug"
        variant={hasReachedMaxDoses(regimenId, doseCount) ? "outlined" : "solid"}
        size="medium"
        guardMs={LOG_GUARD_MS}
        style={styles.button}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  row: {
    alignItems: isLargeText ? "stretch" : "center",
    flexDirection: isLargeText ? "column" : "row",
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  text: isLargeText ? {} : { flex: 1, gap: 1 },
  button: isLargeText ? {} : { minWidth: 104 },
}));
