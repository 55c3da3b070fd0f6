import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getDrugName, getNextDoseText, type RegimenId } from "../../src/drugs/regimens";
import { describeRoute } from "../../src/format/describeDose";
import { formatEnergy } from "../../src/format/describeEvent";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import type { SessionPrompt } from "../../src/session/sessionPrompt";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectDoseCount } from "../../src/store/selectors/sessionSelectors";
import { logEvent, logRhythm } from "../../src/store/thunks/eventThunks";
import { Button } from "../ui/Button";
import { PromptCard } from "./PromptCard";
import { useLogNextDose } from "./useLogTreatment";

export function PulsePrompt(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <PromptCard
      tone="danger"
      title={t("session.prompts.checkPulse.title")}
      message={t("session.prompts.checkPulse.message")}
    >
      <Button
        label={t("events.rhythms.organized")}
        tone="success"
        variant="outlined"
        size="medium"
        guardMs={LOG_GUARD_MS}
        onPress={() => dispatch(logRhythm("organized"))}
      />
    </PromptCard>
  );
}

export function ShockPrompt({
  rhythm,
  shockNumber,
  energyJoules,
}: Extract<SessionPrompt, { kind: "shock" }>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const label =
    energyJoules === null
      ? t("session.prompts.logShock")
      : t("session.logAmount", { amount: formatEnergy(energyJoules) });
  return (
    <PromptCard
      tone="danger"
      title={t("session.prompts.shock.title", {
        rhythm: t(`events.shortRhythms.${rhythm}`),
        shockNumber,
      })}
      message={t("session.prompts.shock.message")}
    >
      <Button
        label={label}
        icon="flash"
        tone="danger"
        size="medium"
        guardMs={LOG_GUARD_MS}
        onPress={() =>
          dispatch(logEvent({ type: "shock", payload: { energyJoules, isSynchronized: false } }))
        }
      />
    </PromptCard>
  );
}

export function DosePrompt({ regimenId }: { regimenId: RegimenId }): ReactElement {
  const { t } = useTranslation();
  const logNextDose = useLogNextDose();
  const doseCount = useAppSelector((state) => selectDoseCount(state, regimenId));
  return (
    <PromptCard
      tone="drug"
      title={t("session.prompts.dose.title", {
        drug: getDrugName(regimenId),
        doseText: getNextDoseText(regimenId, doseCount),
      })}
      message={t("session.prompts.dose.message", {
        doseNumber: doseCount + 1,
        route: describeRoute(regimenId, t),
      })}
    >
      <Button
        label={t("session.prompts.logDose")}
        tone="drug"
        size="medium"
        guardMs={LOG_GUARD_MS}
        onPress={() => logNextDose(regimenId)}
      />
    </PromptCard>
  );
}
