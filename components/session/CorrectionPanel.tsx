import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeEvent } from "../../src/format/describeEvent";
import { formatApproximateDuration } from "../../src/format/formatDuration";
import { joinTextParts } from "../../src/format/joinTextParts";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import type { CorrectedEvent } from "../../src/record/sessionEvent";
import { useAppDispatch } from "../../src/store/hooks";
import { correctEvent } from "../../src/store/thunks/eventThunks";
import { formatOffset } from "../../src/time/formatTime";
import { MINUTE_MS, SECOND_MS } from "../../src/time/time";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Grid } from "../ui/Grid";
import { Column } from "../ui/Stack";
import { useAnnouncement } from "../ui/useAnnouncement";

const MOVE_STEPS_MS = [10 * SECOND_MS, MINUTE_MS];

export function CorrectionPanel({ event }: { event: CorrectedEvent }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const description = joinTextParts([formatOffset(event.tMs), describeEvent(event, t)]);
  useAnnouncement(description);

  function moveEvent(tMs: number): void {
    dispatch(
      correctEvent(event.id, { kind: "move", time: { tMs: Math.max(tMs, 0), timing: "live" } }),
    );
  }
  return (
    <FontScaleLimit maxScale={1.15}>
      <Column gap="sm">
        <AppText variant="label" align="center" numberOfLines={2}>
          {description}
        </AppText>
        <Grid columnCount={2}>
          {MOVE_STEPS_MS.map((stepMs) => (
            <Button
              key={stepMs}
              label={t("sheets.timeline.earlier", {
                duration: formatApproximateDuration(stepMs, t),
              })}
              variant="tinted"
              size="small"
              disabled={event.tMs === 0}
              onPress={() => moveEvent(event.tMs - stepMs)}
            />
          ))}
          <Button
            label={t("sheets.timeline.resetTime")}
            tone="neutral"
            variant="outlined"
            size="small"
            disabled={event.original.tMs === event.tMs}
            onPress={() => moveEvent(event.original.tMs)}
          />
          <Button
            label={t(event.isVoided ? "sheets.timeline.restore" : "events.enteredInError")}
            tone={event.isVoided ? "success" : "danger"}
            variant="tinted"
            size="small"
            guardMs={LOG_GUARD_MS}
            onPress={() =>
              dispatch(correctEvent(event.id, { kind: event.isVoided ? "restore" : "void" }))
            }
          />
        </Grid>
      </Column>
    </FontScaleLimit>
  );
}
