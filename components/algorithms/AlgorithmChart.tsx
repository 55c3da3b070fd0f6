import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { NodeId } from "../../src/clinical/nodeIds";
import { ALGORITHM_BOXES } from "../../src/protocols/algorithmBoxes";
import type { Algorithm, AlgorithmCell } from "../../src/protocols/algorithms";
import { routeArrows } from "../../src/protocols/arrowRoutes";
import { useAppearance } from "../../src/ui/appearance";
import { Column } from "../ui/Stack";
import { AlgorithmBoxView } from "./AlgorithmBoxView";
import { ArrowBand, PassingArrows } from "./ArrowBand";

interface Props {
  algorithm: Algorithm;
  currentNodeId: NodeId | undefined;
  onOpenStep: (nodeId: NodeId) => void;
}

/** A flowchart. At large text sizes it is one column, in which words take the place of the arrows. */
export function AlgorithmChart({ algorithm, currentNodeId, onOpenStep }: Props): ReactElement {
  const { isLargeText } = useAppearance();
  const routes = routeArrows(algorithm);

  function renderBoxes({ boxIds, arrows, span }: AlgorithmCell): ReactElement[] {
    return boxIds.map((boxId) => {
      const { nodeIds } = ALGORITHM_BOXES[boxId];
      const markedNodeId = nodeIds.find((nodeId) => nodeId === currentNodeId);
      return (
        <AlgorithmBoxView
          key={boxId}
          boxId={boxId}
          arrows={arrows}
          isFullWidth={span[1] - span[0] === 100}
          isCurrent={markedNodeId !== undefined}
          onPress={() => onOpenStep(markedNodeId ?? nodeIds[0])}
        />
      );
    });
  }

  if (isLargeText) return <Column gap="sm">{algorithm.flat().flatMap(renderBoxes)}</Column>;

  return (
    <View style={styles.chart}>
      {algorithm.map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          {rowIndex > 0 && <ArrowBand routes={routes} rowIndex={rowIndex} />}
          <View style={styles.row}>
            <PassingArrows routes={routes} rowIndex={rowIndex} />
            {row.map((cell) => (
              <View
                key={cell.span[0]}
                style={[styles.cell, { width: `${cell.span[1] - cell.span[0]}%` }]}
              >
                {renderBoxes(cell)}
              </View>
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const CELL_GAP = 6;

const styles = StyleSheet.create({
  chart: { marginHorizontal: -CELL_GAP / 2 },
  row: { flexDirection: "row", justifyContent: "flex-end" },
  cell: { gap: CELL_GAP, paddingHorizontal: CELL_GAP / 2 },
});
