import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasReachedMaxDoses, type RegimenId } from "../../src/drugs/regimens";
import { describeDoseCount } from "../../src/format/describeDose";
import { getRegimenDoses } from "../../src/session/patient/patientState";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { LastDoseAge } from "../session/LastDoseAge";
import { AppText } from "../ui/AppText";

/** How many doses of a regimen the open session holds, and how long ago the last was given. */
export function DoseHistory({ regimenId }: { regimenId: RegimenId }): ReactElement | null {
  const { t } = useTranslation();
  const doses = getRegimenDoses(useAppSelector(selectPatient), regimenId);
  const doseCount = doses.length;
  const lastDose = doses.at(-1);
  if (!lastDose) return null;
  return (
    <AppText
      variant="footnote"
      weight="bold"
      tone={hasReachedMaxDoses(regimenId, doseCount) ? "danger" : "drug"}
    >
      {describeDoseCount(regimenId, doseCount, t)} · <LastDoseAge dose={lastDose} />
    </AppText>
  );
}
