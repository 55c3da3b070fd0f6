import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RegimenId } from "../../src/drugs/regimens";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { AppText } from "../ui/AppText";
import { Column } from "../ui/Stack";
import { DoseCard } from "./DoseCard";

interface Props {
  position: ProtocolPosition;
  regimenIds: RegimenId[];
  /** Marks the group as given together with the group above it. */
  isAdditional?: boolean;
}

/** The regimens of which a step orders one. */
export function DoseAlternatives({ position, regimenIds, isAdditional }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Column gap="xs">
      {regimenIds.map((regimenId, index) => (
        <Fragment key={regimenId}>
          {(index > 0 || isAdditional) && (
            <AppText variant="overline" tone="neutral" align="center">
              {t(index > 0 ? "protocols.or" : "protocols.and")}
            </AppText>
          )}
          <DoseCard position={position} regimenId={regimenId} />
        </Fragment>
      ))}
    </Column>
  );
}
