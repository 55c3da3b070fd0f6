import type { TFunction } from "i18next";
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
import { OUTCOME_STYLES } from "../session/eventStyles";
import { Badge, type BadgeProps } from "../ui/Badge";
import { ItemLayout, type ItemLayoutProps } from "../ui/ItemLayout";

const KIND_STYLES = {
  live: { icon: "fitness-outline", tone: "danger" },
  megacode: { icon: "school-outline", tone: "primary" },
} as const;

interface Props {
  entry: HistoryEntry;
  /** Comes before the time, where no section names the day. */
  day?: string;
}

export function EndedSessionItem({ entry, day }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemLayout
      {...getEntryStyle(entry)}
      title={describeEntry(entry, t)}
      subtitle={joinTextParts([
        [day, formatClockMinute(entry)].join(" ").trim(),
        formatApproximateDuration(entry.durationMs, t),
        !day && entry.ccfPercent !== null && `CCF\u00A0${entry.ccfPercent}%`,
        !entry.hasArrest && entry.resultId && t(`findings.observations.${entry.resultId}`),
      ])}
      accessory={<Badge {...getResultBadge(entry, t)} />}
    />
  );
}

export function OpenSessionItem({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemLayout
      {...KIND_STYLES[session.kind]}
      title={session.studentLabel ?? t(`review.kinds.${session.kind}`)}
      subtitle={t("session.startedAt", { time: formatClockMinute(session) })}
      accessory={<Badge label={t("history.open")} tone="danger" icon="radio-button-on" />}
    />
  );
}

function getEntryStyle({
  kind,
  hasArrest,
  firstRhythm,
}: HistoryEntry): Pick<ItemLayoutProps, "icon" | "tone"> {
  if (kind !== "live") return KIND_STYLES[kind];
  if (!hasArrest)
    return firstRhythm
      ? { icon: "heart", tone: "success" }
      : { icon: "stopwatch-outline", tone: "neutral" };
  return isShockable(firstRhythm ?? undefined)
    ? { icon: "flash", tone: "warning" }
    : { icon: "pulse", tone: "primary" };
}

function getResultBadge(
  { kind, outcome, hasArrest, result }: HistoryEntry,
  t: TFunction,
): BadgeProps {
  if (kind === "live")
    return {
      label: describeOutcome(outcome, hasArrest, t),
      tone: OUTCOME_STYLES[outcome ?? "none"].tone,
    };
  if (!result) return { label: t("megacode.notScored"), tone: "neutral" };
  return result.isPassed
    ? { label: `${t("megacode.pass")} ${result.total}`, tone: "success" }
    : { label: `${t("megacode.notPassed")} ${result.total}`, tone: "warning" };
}
