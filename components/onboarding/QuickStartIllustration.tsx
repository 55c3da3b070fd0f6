import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getNode } from "../../src/protocols/protocols";
import { reviewRecord } from "../../src/review/sessionReview";
import { useAppSelector } from "../../src/store/hooks";
import { selectHasOpenSession, selectReminder } from "../../src/store/selectors/sessionSelectors";
import { SECOND_MS } from "../../src/time/time";
import { StartButton } from "../home/StartButton";
import { AirwayModeChoice } from "../live/AirwayModeChoice";
import { BreathCountdown } from "../live/BreathCountdown";
import { CprButton } from "../live/CprButton";
import { DueDosePrompt } from "../live/DueDosePrompt";
import { EpinephrineTile } from "../live/EpinephrineTile";
import { RateTile } from "../live/RateTile";
import { RhythmChoices } from "../live/RhythmChoices";
import { TimerCard } from "../live/TimerCard";
import { useLiveLayout } from "../live/useLiveLayout";
import { OptionCard } from "../protocols/OptionCard";
import { SessionChart } from "../review/SessionChart";
import { Card } from "../ui/Card";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Column } from "../ui/Stack";
import { createDemoRecord } from "./demoRecord";
import { DemoSession } from "./DemoSession";

export const QUICK_START_PAGE_IDS = [
  "start",
  "rhythmCheck",
  "metronome",
  "ccf",
  "airway",
  "reminders",
  "protocols",
  "debrief",
] as const;

const DEMO_DURATION_SECONDS = 570;
const TIMER_HEIGHT = 142;
const TILE_SCALE = 1.6;

interface Props {
  pageId: (typeof QUICK_START_PAGE_IDS)[number];
  /** Runs when a control that would leave the page is tapped. */
  onAdvance: () => void;
}

/** The app's own components, as each Quick Start page shows them. */
export function QuickStartIllustration({
  pageId,
  onAdvance,
}: Props): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const { contentScale, isCompact } = useLiveLayout();
  const hasOpenSession = useAppSelector(selectHasOpenSession);
  switch (pageId) {
    case "start":
      return (
        <StartButton
          tone="danger"
          title={t("home.start")}
          hint={t("home.startHint")}
          onPress={onAdvance}
        />
      );
    case "rhythmCheck":
      return (
        <DemoSession elapsedSeconds={161}>
          <View style={{ height: TIMER_HEIGHT * contentScale }}>
            <TimerCard />
          </View>
          <View>
            <RhythmChoices />
          </View>
        </DemoSession>
      );
    case "metronome":
      return (
        <DemoSession elapsedSeconds={41}>
          <EnlargedTile>
            <RateTile />
          </EnlargedTile>
        </DemoSession>
      );
    case "ccf":
      return (
        <DemoSession elapsedSeconds={60}>
          <View style={{ height: TIMER_HEIGHT * contentScale }}>
            <TimerCard />
          </View>
          <View>
            <CprButton />
          </View>
        </DemoSession>
      );
    case "airway":
      return (
        <DemoSession elapsedSeconds={222}>
          <Card>
            <EnlargedTile>
              <Column grows align="center" justify="center">
                <BreathCountdown />
              </Column>
            </EnlargedTile>
            <AirwayModeChoice />
          </Card>
        </DemoSession>
      );
    case "reminders":
      return (
        <DemoSession elapsedSeconds={372}>
          <View style={[styles.tile, styles.drugTile]}>
            <EpinephrineTile />
          </View>
          {/* Beside an open session's own prompt, a second one could be taken for it. */}
          {!hasOpenSession && (
            <View style={styles.prompt}>
              <DueEpinephrinePrompt />
            </View>
          )}
        </DemoSession>
      );
    case "protocols":
      return getNode("tachyQrsWidth").options.map((option) => (
        <OptionCard
          key={option.answerId}
          position={{ nodeId: "tachyQrsWidth", path: [] }}
          option={option}
          isCompact={isCompact}
          onPress={onAdvance}
        />
      ));
    case "debrief":
      return (
        <Card>
          <SessionChart
            review={reviewRecord(createDemoRecord(DEMO_DURATION_SECONDS))}
            view={{ startMs: 0, durationMs: DEMO_DURATION_SECONDS * SECOND_MS }}
          />
        </Card>
      );
  }
}

function EnlargedTile({ children }: { children: ReactElement }): ReactElement {
  return (
    <FontScaleLimit minScale={TILE_SCALE} maxScale={TILE_SCALE}>
      <View style={styles.tile}>{children}</View>
    </FontScaleLimit>
  );
}

function DueEpinephrinePrompt(): ReactElement | null {
  const isDue = useAppSelector(
    (state) => selectReminder(state, "epinephrineArrest")?.state === "due",
  );
  return isDue ? <DueDosePrompt regimenId="epinephrineArrest" /> : null;
}

const styles = StyleSheet.create({
  tile: { alignSelf: "center", minHeight: 112, width: 200 },
  drugTile: { minHeight: 128, width: 140 },
  prompt: { minHeight: 72 },
});
