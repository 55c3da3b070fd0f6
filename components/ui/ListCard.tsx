import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 2 } });
