import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { AppText } from "../../components/ui/AppText";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { Grid } from "../../components/ui/Grid";
import { ListCard } from "../../components/ui/ListCard";
import { Column } from "../../components/ui/Stack";
import { getDrugName } from "../../src/drugs/regimens";
import { joinTextParts } from "../../src/format/joinTextParts";
import { createChosenDose, DOSE_CHOICES, getChoiceUnit } from "../../src/practice/doseChoices";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import type { RouteProps } from "../navigation/routes";

/** The drug picker of a practice run: no ranking, no indication, and several doses to choose from. */
export function DoseChoiceSheet({ route }: RouteProps<"DoseChoice">): ReactElement {
  const { t } = useTranslation();
  const { submitChoice } = useSheetEntry(route.params);
  const patient = useAppSelector(selectPatient);

  return (
    <BottomSheet isFullHeight title={t("practice.chooseDrug")} subtitle={t("practice.chooseDose")}>
      <ListCard>
        {DOSE_CHOICES.map((choice) => {
          const name = getDrugName(choice.regimenId);
          const unit = getChoiceUnit(choice);
          return (
            <Column key={choice.regimenId} gap="xs" style={styles.row}>
              <AppText variant="label">{joinTextParts([name, unit])}</AppText>
              <Grid columnCount={choice.values.length} largeTextColumnCount={2}>
                {choice.values.map((value) => (
                  <Button
                    key={value}
                    label={String(value)}
                    aria-label={`${value} ${unit} ${name}`}
                    tone="drug"
                    variant="tinted"
                    size="small"
                    style={styles.button}
                    onPress={() => submitChoice(createChosenDose(choice, value, patient))}
                  />
                ))}
              </Grid>
            </Column>
          );
        })}
      </ListCard>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  button: { paddingHorizontal: 0 },
});
