import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionRow } from "../../components/live/ActionRow";
import { ActionTiles } from "../../components/live/ActionTiles";
import { CprButton } from "../../components/live/CprButton";
import { DrugRow } from "../../components/live/DrugRow";
import { EventTiles } from "../../components/live/EventTiles";
import { LastEventBar } from "../../components/live/LastEventBar";
import { MeasurementRow } from "../../components/live/MeasurementRow";
import { SessionHeader } from "../../components/live/SessionHeader";
import { TimerCard } from "../../components/live/TimerCard";
import { useLiveLayout } from "../../components/live/useLiveLayout";
import { FontScaleLimit } from "../../components/ui/FontScaleLimit";
import { PageBackground } from "../../components/ui/PageBackground";
import { SPACING } from "../../src/ui/tokens";

/** Heights in points. A row shares any spare height in proportion to its `growth`. */
const ROWS = [
  { Content: SessionHeader, compactHeight: 44, regularHeight: 44, growth: 0 },
  { Content: TimerCard, compactHeight: 88, regularHeight: 142, growth: 3 },
  { Content: MeasurementRow, compactHeight: 52, regularHeight: 62, growth: 1.5 },
  { Content: ActionRow, compactHeight: 58, regularHeight: 68, growth: 1 },
  { Content: DrugRow, compactHeight: 56, regularHeight: 66, growth: 1 },
  { Content: EventTiles, compactHeight: 74, regularHeight: 112, growth: 2.5 },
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
        <ActionRow />
        <DrugRow />
        <EventTiles />
        <ActionTiles />
        <MeasurementRow />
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

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SPACING.md },
  pinned: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  scrollingContent: { gap: SPACING.sm },
});
