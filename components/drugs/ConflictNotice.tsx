import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RegimenId } from "../../src/drugs/regimens";
import { findConflict } from "../../src/session/conflicts";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { AppText } from "../ui/AppText";

/** Says why the open session's record rules a regimen out, if it does. */
export function ConflictNotice({ regimenId }: { regimenId: RegimenId }): ReactElement | null {
  const { t } = useTranslation();
  const patient = useAppSelector(selectProtocolPatient);
  const conflictId = patient && findConflict(patient, regimenId);
  if (!conflictId) return null;

  return (
    <AppText variant="footnote" weight="bold" tone="danger">
      {t(`holdReasons.${conflictId}`)}
    </AppText>
  );
}
