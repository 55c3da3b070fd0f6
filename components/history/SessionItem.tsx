import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isShockable } from "../../src/clinical/rhythms";
import { describeOutcome } from "../../src/format/describeSummary";
import { formatApproximateDuration } from "../../src/format/formatDuration";
import { formatClockMinute } from "../../src/format/formatSessionTime";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { Session } from "../../src/record/sessionRecord";
import { describeEntry } from "../../src/review/describeEntry";
import type { HistoryEntry } from "../../src/review/historyEntry";
import type { TrainingResult } from "../../src/review/trainingResult";
import { getVerdictTone } from "../megacode/ScoreSummary";
import { OUTCOME_STYLES } from "../session/eventStyles";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { ItemLayout, type ItemLayoutProps } from "../ui/ItemLayout";

const KIND_STYLES = {
  live: { icon: "stopwatch-outline", tone: "danger" },
  megacode: { icon: "school-outline", tone: "primary" },
} as const;

interface Props {
  entry: HistoryEntry;
  /** Comes before the time, where no section names the day. */
  day?: string;
}

export function EndedSessionItem({ entry, day }: Props): ReactElement {
  const { t } = useTranslation();
  const { training, outcome, hasArrest, ccfPercent, resultId } = entry;
  const title = describeEntry(entry, t);
  const time = [day, formatClockMinute(entry)].join(" ").trim();
  if (training) return <TrainingItem title={title} time={time} result={training} />;

  return (
    <ItemLayout
      {...getCaseStyle(entry)}
      title={title}
      subtitle={joinTextParts([
        time,
        formatApproximateDuration(entry.durationMs, t),
        !day && ccfPercent !== null && `CCF\u00A0${ccfPercent}%`,
        !hasArrest && resultId && t(`findings.observations.${resultId}`),
      ])}
      accessory={
        <Badge
          label={describeOutcome(outcome, hasArrest, t)}
          tone={OUTCOME_STYLES[outcome ?? "none"].tone}
        />
      }
    />
  );
}

function TrainingItem({
  title,
  time,
  result,
}: {
  title: string;
  time: string;
  result: TrainingResult;
}): ReactElement {
  const { t } = useTranslation();
  const { scenarioId, verdict, total, errorIds, decisions } = result;
  const label = decisions
    ? t("history.tally", { metCount: decisions.rightCount, totalCount: decisions.decisionCount })
    : [t(`megacode.${verdict}`), total].join(" ").trim();
  const errorNames = errorIds
    .map((errorId) => t(`megacode.errors.${errorId}`))
    .join(t("common.listSeparator"));

  return (
    <ItemLayout
      {...KIND_STYLES.megacode}
      title={title}
      subtitle={joinTextParts([
        time,
        errorIds.length > 0
          ? t("megacode.errorCount", { count: errorIds.length })
          : t(`scenarios.cases.${scenarioId}.title`),
      ])}
      footnote={
        errorIds.length > 0 && (
          <AppText variant="footnote" weight="bold" tone="danger">
            {errorNames}
          </AppText>
        )
      }
      accessory={<Badge label={label} tone={getVerdictTone(verdict, errorIds.length)} />}
    />
  );
}

export function OpenSessionItem({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();

  return (
    <ItemLayout
      {...KIND_STYLES[session.kind]}
      title={
        session.studentLabel ??
        t(
          session.kind === "megacode" && session.practice
            ? "megacode.practice"
            : `review.kinds.${session.kind}`,
        )
      }
      subtitle={t("session.startedAt", { time: formatClockMinute(session) })}
      accessory={
        <Badge
          label={t("history.open")}
          tone={KIND_STYLES[session.kind].tone}
          icon="radio-button-on"
        />
      }
    />
  );
}

function getCaseStyle({
  hasArrest,
  firstRhythm,
}: HistoryEntry): Pick<ItemLayoutProps, "icon" | "tone"> {
  if (!hasArrest)
    return firstRhythm
      ? { icon: "heart", tone: "success" }
      : { icon: "stopwatch-outline", tone: "neutral" };
  return isShockable(firstRhythm ?? undefined)
    ? { icon: "flash", tone: "warning" }
    : { icon: "flash-off", tone: "primary" };
}
