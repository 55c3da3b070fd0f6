import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionTiles } from "../../components/session/ActionTiles";
import { AirwayModeChoice } from "../../components/session/AirwayModeChoice";
import { BreathTile } from "../../components/session/BreathTile";
import { CcfTile } from "../../components/session/CcfTile";
import { CprButton } from "../../components/session/CprButton";
import { EpinephrineTile } from "../../components/session/EpinephrineTile";
import { LastEventBar } from "../../components/session/LastEventBar";
import { PromptArea } from "../../components/session/PromptArea";
import { RateTile } from "../../components/session/RateTile";
import { RhythmTile } from "../../components/session/RhythmTile";
import { SessionHeader } from "../../components/session/SessionHeader";
import { ShockTile } from "../../components/session/ShockTile";
import { TimerCard } from "../../components/session/TimerCard";
import { useLiveLayout } from "../../components/session/useLiveLayout";
import { FontScaleLimit } from "../../components/ui/FontScaleLimit";
import { Grid } from "../../components/ui/Grid";
import { PageBackground } from "../../components/ui/PageBackground";
import { SPACING } from "../../src/ui/tokens";

/** Heights in points. A row shares any spare height in proportion to its `growth`. */
const ROWS = [
  { Content: SessionHeader, compactHeight: 44, regularHeight: 44, growth: 0 },
  { Content: TimerCard, compactHeight: 94, regularHeight: 144, growth: 3 },
  { Content: ReadoutTiles, compactHeight: 62, regularHeight: 84, growth: 2 },
  { Content: AirwayModeChoice, compactHeight: 44, regularHeight: 44, growth: 0 },
  { Content: PromptArea, compactHeight: 64, regularHeight: 70, growth: 0.5 },
  { Content: EventTiles, compactHeight: 64, regularHeight: 110, growth: 3 },
  { Content: ActionTiles, compactHeight: 56, regularHeight: 60, growth: 0.5 },
  { Content: CprButton, compactHeight: 56, regularHeight: 64, growth: 1 },
  { Content: LastEventBar, compactHeight: 44, regularHeight: 44, growth: 0 },
];

/** Holds no session state: each control selects its own, so a tick does not render this screen. */
export function LiveSessionScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { isScrolling } = useLiveLayout();
  return (
    <PageBackground isPlain>
      <View style={[styles.screen, { marginBottom: insets.bottom }]}>
        {isScrolling ? <ScrollingRows /> : <FixedRows />}
      </View>
    </PageBackground>
  );
}

function FixedRows(): ReactElement {
  const { isCompact, contentScale } = useLiveLayout();
  return (
    <FontScaleLimit minScale={contentScale} maxScale={isCompact ? 1 : contentScale * 1.05}>
      {ROWS.map(({ Content, compactHeight, regularHeight, growth }, index) => (
        <View
          key={index}
          style={{
            flexBasis: isCompact ? compactHeight : regularHeight,
            flexGrow: growth,
            marginVertical: isCompact ? 2 : SPACING.xs,
          }}
        >
          <Content />
        </View>
      ))}
    </FontScaleLimit>
  );
}

function ScrollingRows(): ReactElement {
  return (
    <>
      <View style={styles.pinned}>
        <SessionHeader />
        <TimerCard />
      </View>
      <ScrollView contentContainerStyle={styles.scrollingContent}>
        <PromptArea />
        <EventTiles />
        <ActionTiles />
        <ReadoutTiles />
        <AirwayModeChoice />
        <LastEventBar />
      </ScrollView>
      <View style={styles.pinned}>
        <FontScaleLimit maxScale={1.3}>
          <CprButton />
        </FontScaleLimit>
      </View>
    </>
  );
}

function ReadoutTiles(): ReactElement {
  return (
    <Grid columnCount={3} style={styles.grid}>
      <CcfTile />
      <RateTile />
      <BreathTile />
    </Grid>
  );
}

function EventTiles(): ReactElement {
  return (
    <Grid columnCount={3} largeTextColumnCount={2} style={styles.grid}>
      <RhythmTile />
      <ShockTile />
      <EpinephrineTile />
    </Grid>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SPACING.md },
  pinned: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  scrollingContent: { gap: SPACING.sm },
  grid: { flexGrow: 1 },
});
