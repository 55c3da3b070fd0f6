import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient, selectSnapshot } from "../../src/store/selectors/sessionSelectors";
import { getCcfPresentation } from "../session/ccfPresentation";
import { Badge } from "../ui/Badge";
import { Row } from "../ui/Stack";
import { BeatPulse } from "./BeatPulse";

/** The CCF with the beat of the compressions, or else that there is a pulse. */
export function PhaseBadge(): ReactElement {
  const { t } = useTranslation();
  const { phase, isCprOn } = useAppSelector(selectPatient);
  const ccfPercent = useAppSelector((state) => selectSnapshot(state).ccfPercent);
  const { value, unit, tone, caption } = getCcfPresentation(ccfPercent, t);

  if (phase === "pulse") {
    return (
      <Row>
        <Badge label={t("rhythms.organized.name")} icon="heart" tone="success" isProminent />
      </Row>
    );
  }
  return (
    <Row
      accessible
      role="group"
      aria-label={`${t("session.ccfEstimate")}, ${value}${unit}, ${caption}`}
    >
      <Badge
        label={t(tone === "danger" ? "session.lowCcf" : "session.ccf", { value: value + unit })}
        tone={tone}
        isProminent
      />
      {isCprOn && <BeatPulse />}
    </Row>
  );
}
