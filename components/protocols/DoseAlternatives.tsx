import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getDrugName, type RegimenId } from "../../src/drugs/regimens";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { type ConflictId, findConflict } from "../../src/session/conflicts";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Column } from "../ui/Stack";
import { DoseCard } from "./DoseCard";

interface Props {
  position: ProtocolPosition;
  regimenIds: RegimenId[];
  /** Marks the group as given together with the group above it. */
  isAdditional?: boolean;
}

/** The regimens of which a step orders one. Those that the record rules out come last, with no dose. */
export function DoseAlternatives({ position, regimenIds, isAdditional }: Props): ReactElement {
  const { t } = useTranslation();

  const patient = useAppSelector(selectProtocolPatient);
  const getConflictId = (regimenId: RegimenId): ConflictId | null =>
    patient && findConflict(patient, regimenId);

  return (
    <Column gap="sm">
      {regimenIds
        .filter((regimenId) => !getConflictId(regimenId))
        .map((regimenId, index) => (
          <Fragment key={regimenId}>
            {(index > 0 || isAdditional) && (
              <AppText variant="overline" tone="neutral" align="center">
                {t(index > 0 ? "protocols.or" : "protocols.and")}
              </AppText>
            )}
            <DoseCard position={position} regimenId={regimenId} />
          </Fragment>
        ))}
      {regimenIds.map((regimenId) => {
        const conflictId = getConflictId(regimenId);
        return (
          conflictId && (
            <Banner
              key={regimenId}
              tone="danger"
              icon="ban"
              title={getDrugName(regimenId)}
              message={t(`holdReasons.${conflictId}`)}
            />
          )
        );
      })}
    </Column>
  );
}
