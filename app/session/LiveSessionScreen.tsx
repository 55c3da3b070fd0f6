import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toast } from "../../components/layout/Toast";
import { ActionRow } from "../../components/live/ActionRow";
import { ActionTiles } from "../../components/live/ActionTiles";
import { CprButton } from "../../components/live/CprButton";
import { DrugRow } from "../../components/live/DrugRow";
import { EventTiles } from "../../components/live/EventTiles";
import { IdleGate } from "../../components/live/IdleGate";
import { LastEventBar } from "../../components/live/LastEventBar";
import { MeasurementRow } from "../../components/live/MeasurementRow";
import { ProgressPanel } from "../../components/live/ProgressPanel";
import { SessionHeader } from "../../components/live/SessionHeader";
import { TimerCard } from "../../components/live/TimerCard";
import { type LiveRowId, useLiveLayout } from "../../components/live/useLiveLayout";
import { ExaminerPromptRow, StageRow } from "../../components/megacode/StageRow";
import { PracticeRows } from "../../components/practice/PracticeRows";
import { FontScaleLimit } from "../../components/ui/FontScaleLimit";
import { PageBackground } from "../../components/ui/PageBackground";
import { useAppSelector } from "../../src/store/hooks";
import { selectIsTraining } from "../../src/store/selectors/megacodeSelectors";
import { selectPractice } from "../../src/store/selectors/sessionSelectors";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";

/** Text can grow this much before it leaves a row of fixed height. */
const MAX_FIXED_SCALE = 1.05;

/** Holds no session state: each control selects its own, so a tick does not render this screen. */
export function LiveSessionScreen(): ReactElement {
  const insets = useSafeAreaInsets();

  const { hasSidePanel } = useLiveLayout();
  return (
    <PageBackground columnCount={hasSidePanel ? 2 : 1}>
      <View style={[styles.columns, { marginBottom: insets.bottom }]}>
        <View style={styles.controls}>
          <SessionRows />
          <Toast style={styles.toast} />
        </View>
        {hasSidePanel && <ProgressPanel />}
      </View>
    </PageBackground>
  );
}

function SessionRows(): ReactElement {
  const Rows = useLiveLayout().isScrolling ? ScrollingRows : FixedRows;
  const isTraining = useAppSelector(selectIsTraining);
  const practice = useAppSelector(selectPractice);

  if (practice) return <PracticeRows />;
  if (isTraining) return <Rows actionRow={<StageRow />} drugRow={<ExaminerPromptRow />} />;
  return <Rows actionRow={<ActionRow />} drugRow={<DrugRow />} />;
}

type PromptRows = Record<"actionRow" | "drugRow", ReactElement>;

function FixedRows({ actionRow, drugRow }: PromptRows): ReactElement {
  const { isCompact, contentScale, getRowHeight, rowGap } = useLiveLayout();

  function renderRow(rowId: LiveRowId, content: ReactElement): ReactElement {
    return (
      <View style={{ height: getRowHeight(rowId), paddingVertical: rowGap / 2 }}>{content}</View>
    );
  }
  return (
    <FontScaleLimit
      minScale={contentScale}
      maxScale={isCompact ? 1 : contentScale * MAX_FIXED_SCALE}
    >
      {renderRow("header", <SessionHeader />)}
      {renderRow("timer", <TimerCard />)}
      <IdleGate>{renderRow("measurements", <MeasurementRow />)}</IdleGate>
      {renderRow("action", actionRow)}
      <IdleGate>
        {renderRow("drug", drugRow)}
        {renderRow("eventTiles", <EventTiles />)}
        {renderRow("actionTiles", <ActionTiles />)}
        {renderRow("cpr", <CprButton />)}
        <FontScaleLimit maxScale={MAX_FIXED_SCALE}>
          {renderRow("lastEvent", <LastEventBar />)}
        </FontScaleLimit>
      </IdleGate>
    </FontScaleLimit>
  );
}

function ScrollingRows({ actionRow, drugRow }: PromptRows): ReactElement {
  return (
    <>
      <View style={styles.pinned}>
        <SessionHeader />
        <TimerCard />
      </View>
      <ScrollView contentContainerStyle={styles.scrollingContent}>
        {actionRow}
        <IdleGate>
          {drugRow}
          <EventTiles />
          <ActionTiles />
          <MeasurementRow />
          <LastEventBar />
        </IdleGate>
      </ScrollView>
      <View style={styles.pinned}>
        <FontScaleLimit maxScale={1.3}>
          <IdleGate>
            <CprButton />
          </IdleGate>
        </FontScaleLimit>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  controls: { flex: 1, paddingHorizontal: SPACING.md },
  // It lies over the timer's figures, since no row may move.
  toast: {
    left: SPACING.md,
    pointerEvents: "none",
    position: "absolute",
    right: SPACING.md,
    top: TARGET_SIZES.standard + SPACING.sm,
  },
  pinned: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  scrollingContent: { gap: SPACING.sm },
});
