import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useAppSelector } from "../../src/store/hooks";
import { selectAreHintsHidden } from "../../src/store/selectors/sessionSelectors";
import { SPACING } from "../../src/ui/tokens";
import { ActionRow } from "../live/ActionRow";
import { ActionTiles } from "../live/ActionTiles";
import { CprButton } from "../live/CprButton";
import { DrugRow } from "../live/DrugRow";
import { EventTiles } from "../live/EventTiles";
import { LastEventBar } from "../live/LastEventBar";
import { SessionHeader } from "../live/SessionHeader";
import { type LiveRowId, useLiveLayout } from "../live/useLiveLayout";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Column } from "../ui/Stack";
import { NarrationCard } from "./NarrationCard";
import { PracticeControls } from "./PracticeControls";
import { PracticeMonitor } from "./PracticeMonitor";

/** The Live Session's controls under a monitor. The middle scrolls when the coach's prompts need room. */
export function PracticeRows(): ReactElement {
  const { isCompact, isScrolling, contentScale, getRowHeight, getMinRowHeight } = useLiveLayout();
  const isCoached = !useAppSelector(selectAreHintsHidden);
  const isCrowded = isCompact || isCoached;
  const rowGap = isCrowded && !isScrolling ? SPACING.xs : SPACING.sm;

  const getHeight = (rowId: LiveRowId): number =>
    isCoached ? getMinRowHeight(rowId) * Math.max(contentScale, 1) : getRowHeight(rowId) - rowGap;
  const renderRow = (rowId: LiveRowId, content: ReactElement): ReactElement => (
    <View style={!isScrolling && { height: getHeight(rowId) }}>{content}</View>
  );

  const rows = (
    <Column style={{ gap: rowGap }}>
      <NarrationCard isCompact={isCrowded} />
      {isCoached && renderRow("action", <ActionRow />)}
      {isCoached && renderRow("drug", <DrugRow />)}
      <PracticeControls />
      {renderRow("eventTiles", <EventTiles />)}
      {renderRow("actionTiles", <ActionTiles />)}
      {isScrolling && <LastEventBar />}
    </Column>
  );
  const maxScale = isCompact ? 1 : contentScale * 1.05;

  return (
    <Column grows style={{ gap: rowGap, paddingVertical: rowGap / 2 }}>
      <SessionHeader />
      <PracticeMonitor
        style={[styles.monitor, { minHeight: (isCrowded ? 140 : 180) * contentScale }]}
      />
      <ScrollView style={styles.rows}>
        {isScrolling ? (
          rows
        ) : (
          <FontScaleLimit minScale={contentScale} maxScale={maxScale}>
            {rows}
          </FontScaleLimit>
        )}
      </ScrollView>
      <FontScaleLimit minScale={contentScale} maxScale={maxScale}>
        {renderRow("cpr", <CprButton />)}
        {!isScrolling && renderRow("lastEvent", <LastEventBar />)}
      </FontScaleLimit>
    </Column>
  );
}

const styles = StyleSheet.create({ monitor: { flexGrow: 1 }, rows: { flexGrow: 0 } });
