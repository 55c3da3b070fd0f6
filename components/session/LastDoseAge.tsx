import { useTranslation } from "react-i18next";
import type { RegimenId } from "../../src/drugs/regimens";
import { getRegimenDoses } from "../../src/session/treatments";
import { useAppSelector } from "../../src/store/hooks";
import { selectDoses, selectElapsedMs } from "../../src/store/selectors/sessionSelectors";
import { formatDuration } from "../../src/time/formatTime";

/** Inline text that counts by itself, so the buttons beside it do not render on each second. */
export function LastDoseAge({ regimenId }: { regimenId: RegimenId }): string | null {
  const { t } = useTranslation();
  const duration = useAppSelector((state) => {
    const lastDose = getRegimenDoses(selectDoses(state), regimenId).at(-1);
    return lastDose && formatDuration(selectElapsedMs(state) - lastDose.tMs);
  });
  return duration ? t("session.prompts.lastDose", { duration }) : null;
}
