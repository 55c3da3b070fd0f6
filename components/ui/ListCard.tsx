import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;

  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 2 } });
