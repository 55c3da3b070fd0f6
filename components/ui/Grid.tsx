import { Children, type ReactElement, type ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useAppearance } from "../../src/ui/appearance";
import { Column, Row } from "./Stack";

interface Props {
  columnCount: number;
  largeTextColumnCount?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Equal-width cells, in fewer columns at large text sizes. */
export function Grid({
  columnCount,
  largeTextColumnCount = 1,
  style,
  children,
}: Props): ReactElement {
  const rowLength = useAppearance().isLargeText ? largeTextColumnCount : columnCount;
  const cells = Children.toArray(children);
  const rows = Array.from({ length: Math.ceil(cells.length / rowLength) }, (_, rowIndex) =>
    cells.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );
  return (
    <Column gap="sm" style={style}>
      {rows.map((rowCells, rowIndex) => (
        <Row key={rowIndex} align="stretch" style={styles.row}>
          {rowCells.map((cell, cellIndex) => (
            <View key={cellIndex} style={styles.cell}>
              {cell}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1 }, cell: { flex: 1 } });
