import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatClockMinute } from "../../src/format/formatSessionTime";
import { getRecordGaps } from "../../src/session/recordGaps";
import { getPatientState } from "../../src/session/timeline";
import { useAppSelector } from "../../src/store/hooks";
import { selectTimeline } from "../../src/store/selectors/sessionSelectors";
import { PromptCard } from "./PromptCard";

/** When efforts stopped, and what the record lacks. It opens End. */
export function StoppedPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useAppSelector((state) => state.activeRecord?.session);
  const timeline = useAppSelector(selectTimeline);
  if (!session) return null;
  const gapCount = getRecordGaps(timeline).length;

  return (
    <PromptCard
      tone="neutral"
      title={t("prompts.stopped.title", {
        time: formatClockMinute(session, getPatientState(timeline).phaseEvent?.tMs),
      })}
      message={
        gapCount > 0
          ? t("prompts.stopped.gapCount", { count: gapCount })
          : t("prompts.stopped.complete")
      }
      linkLabel=""
      onPress={() => navigation.navigate("EndSession")}
    />
  );
}
