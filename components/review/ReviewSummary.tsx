import type { TFunction } from "i18next";
import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { describeCare } from "../../src/format/describeCare";
import {
  describeDelays,
  describeEpisodeEnd,
  type LabeledValue,
} from "../../src/format/describeSummary";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { SessionRecord } from "../../src/record/sessionRecord";
import { reviewRecord } from "../../src/review/sessionReview";
import type { EpisodeSummary } from "../../src/session/episodeSummary";
import { formatOffset } from "../../src/time/formatTime";
import { Card } from "../ui/Card";
import { FactRow } from "../ui/FactRow";
import { SectionLabel } from "../ui/SectionLabel";
import { OverviewCard } from "./OverviewCard";
import { TargetList } from "./TargetList";

export function ReviewSummary({ record }: { record: SessionRecord }): ReactElement {
  const { t } = useTranslation();
  // After End only the notes and the score change, and the review depends on neither.
  const [review] = useState(() => reviewRecord(record));
  const { outcome, details } = record.session;
  const { episodes, originMs } = review.summary;
  const careLines = describeCare(review.timeline, t);

  return (
    <>
      <OverviewCard review={review} outcome={outcome} />
      {episodes[0] && (
        <>
          <SectionLabel>{t("review.targetsTitle")}</SectionLabel>
          <TargetList review={review} episode={episodes[0]} details={details} />
        </>
      )}
      {episodes.length > 1 &&
        episodes.map((episode, index) => (
          <Fragment key={index}>
            <SectionLabel>
              {joinTextParts([
                t("review.episode", { episodeNumber: index + 1 }),
                episode.onsetMs !== null && `+${formatOffset(episode.onsetMs - originMs)}`,
              ])}
            </SectionLabel>
            <FactCard lines={describeEpisode(episode, index, t)} />
          </Fragment>
        ))}
      {careLines.length > 0 && (
        <>
          <SectionLabel>{t("review.care")}</SectionLabel>
          <FactCard lines={careLines} />
        </>
      )}
    </>
  );
}

/** The first episode's delays are already among the targets. */
function describeEpisode(episode: EpisodeSummary, index: number, t: TFunction): LabeledValue[] {
  const delays = describeDelays(episode, t).map(({ label, value, basis }) => ({
    label,
    value: basis ? t("review.delayWithBasis", { value, basis }) : value,
  }));
  return [
    {
      label: t("review.figures.firstRhythm"),
      value: episode.firstRhythm ? t(`rhythms.${episode.firstRhythm}.name`) : t("review.unknown"),
    },
    ...(index > 0 ? delays : []),
    { label: t("review.handover.end"), value: describeEpisodeEnd(episode, t) },
  ];
}

function FactCard({ lines }: { lines: LabeledValue[] }): ReactElement {
  return (
    <Card>
      {lines.map((line, index) => (
        <FactRow key={index} {...line} />
      ))}
    </Card>
  );
}
