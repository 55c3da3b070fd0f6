import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatApproximateDuration } from "../../src/format/formatDuration";
import { formatClockMinute } from "../../src/format/formatSessionTime";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { Session } from "../../src/record/sessionRecord";
import type { HistoryEntry } from "../../src/review/historyEntry";
import { OUTCOME_STYLES } from "../session/eventStyles";
import { Badge, type BadgeProps } from "../ui/Badge";
import { ItemLayout } from "../ui/ItemLayout";

const KIND_STYLES = {
  live: { icon: "fitness-outline", tone: "danger" },
  megacode: { icon: "school-outline", tone: "primary" },
} as const;

interface Props {
  entry: HistoryEntry;
  /** Replaces the student label or the session kind. */
  title?: string;
}

export function EndedSessionItem({ entry, title }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemLayout
      {...KIND_STYLES[entry.kind]}
      title={title ?? entry.studentLabel ?? t(`review.kinds.${entry.kind}`)}
      subtitle={joinTextParts([
        formatClockMinute(entry),
        formatApproximateDuration(entry.durationMs, t),
        entry.ccfPercent === null ? t("history.noCpr") : `CCF\u00A0${entry.ccfPercent}%`,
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

function getResultBadge({ kind, outcome, result }: HistoryEntry, t: TFunction): BadgeProps {
  if (kind === "live") {
    const outcomeKey = outcome ?? "none";
    return { label: t(`review.outcomes.${outcomeKey}`), tone: OUTCOME_STYLES[outcomeKey].tone };
  }
  if (!result) return { label: t("megacode.notScored"), tone: "neutral" };
  return result.isPassed
    ? { label: `${t("megacode.pass")} ${result.total}`, tone: "success" }
    : { label: `${t("megacode.notPassed")} ${result.total}`, tone: "warning" };
}
