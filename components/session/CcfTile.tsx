import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../src/store/hooks";
import { selectSnapshot } from "../../src/store/selectors/sessionSelectors";
import { getCcfPresentation } from "./ccfPresentation";
import { ReadoutFigure, ReadoutTile } from "./ReadoutTile";

export function CcfTile(): ReactElement {
  const { t } = useTranslation();
  const ccfPercent = useAppSelector((state) => selectSnapshot(state).ccfPercent);
  const figure = getCcfPresentation(ccfPercent, t);
  return (
    <ReadoutTile
      label={t("session.ccf")}
      accessibleName={`${t("session.ccfEstimate")}, ${figure.value}${figure.unit}, ${figure.caption}`}
    >
      <ReadoutFigure {...figure} />
    </ReadoutTile>
  );
}
