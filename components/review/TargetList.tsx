import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_DELAYS_MS } from "../../src/clinical/timeTargets";
import { describeArrestDetails, describeDelays } from "../../src/format/describeSummary";
import { formatPause, formatWordedDuration } from "../../src/format/formatDuration";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { ArrestDetails } from "../../src/record/sessionRecord";
import type { SessionReview } from "../../src/review/sessionReview";
import type { TargetStatus } from "../../src/review/targets";
import { CCF_TARGET_PERCENT } from "../../src/session/compressionFraction";
import type { EpisodeSummary } from "../../src/session/episodeSummary";
import { formatOffset } from "../../src/time/formatTime";
import { useAppearance } from "../../src/ui/appearance";
import { AppText } from "../ui/AppText";
import { ItemLayout } from "../ui/ItemLayout";
import { ListCard } from "../ui/ListCard";
import { Column } from "../ui/Stack";

const STATUS_STYLES = {
  met: { icon: "checkmark", tone: "success" },
  missed: { icon: "close", tone: "danger" },
  unknown: { icon: "help", tone: "neutral" },
} as const;

interface Props {
  review: SessionReview;
  episode: EpisodeSummary;
  details: ArrestDetails;
}

/** Each figure of an arrest, with its target where one applies. */
export function TargetList({
  review: { summary, targets },
  episode,
  details,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { ccfPercent, longestPause, longPauseCount, originMs } = summary;

  return (
    <ListCard>
      {describeDelays(episode, t).map(({ actionId, label, value, basis }) => (
        <TargetRow
          key={actionId}
          title={label}
          value={value}
          caption={joinTextParts([
            targets[actionId]
              ? t("review.targetWithin", {
                  duration: formatWordedDuration(MAX_DELAYS_MS[actionId], t),
                })
              : basis && t("review.noTarget"),
            basis,
          ])}
          status={targets[actionId]}
        />
      ))}
      {ccfPercent !== null && (
        <TargetRow
          title={t("review.figures.ccf")}
          value={`${ccfPercent}%`}
          caption={t("session.ccfTarget", { percent: CCF_TARGET_PERCENT })}
          status={ccfPercent >= CCF_TARGET_PERCENT ? "met" : "missed"}
        />
      )}
      {longestPause && (
        <TargetRow
          title={t("review.figures.longestPause")}
          value={formatPause(longestPause.durationMs, t)}
          caption={joinTextParts([
            t("review.pauseOffset", { offset: formatOffset(longestPause.startMs - originMs) }),
            Boolean(longPauseCount) && t("review.longPauseCount", { longPauseCount }),
          ])}
          status={longPauseCount ? "missed" : "met"}
        />
      )}
      {targets.tube && <TargetRow title={t("review.targets.tube")} status={targets.tube} />}
      <TargetRow
        title={t("review.targets.witnessed")}
        caption={describeArrestDetails(details, t)}
        status={targets.witnessed}
      />
    </ListCard>
  );
}

interface RowProps {
  title: string;
  value?: string;
  caption?: string;
  status: TargetStatus | undefined;
}

function TargetRow({ title, value, caption, status }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const statusText = status && t(`review.statuses.${status}`);
  const { icon, tone } = status
    ? STATUS_STYLES[status]
    : ({ icon: "remove", tone: "neutral" } as const);

  return (
    <View accessible>
      <ItemLayout
        icon={icon}
        tone={tone}
        title={title}
        subtitle={caption || undefined}
        accessory={
          <Column align={isLargeText ? "flex-start" : "flex-end"}>
            {value !== undefined && value !== statusText && (
              <AppText variant="label" weight="heavy">
                {value}
              </AppText>
            )}
            {status && (
              <AppText variant="footnote" weight="bold" tone={tone}>
                {statusText}
              </AppText>
            )}
          </Column>
        }
      />
    </View>
  );
}
