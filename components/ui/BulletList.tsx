import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "../../src/ui/themes";
import { AppText } from "./AppText";
import { Column, Row } from "./Stack";

interface Props {
  items: string[];
  variant?: "body" | "detail";
  bulletTone?: Tone;
  gap?: "sm" | "none";
}

export function BulletList({
  items,
  variant = "body",
  bulletTone = "primary",
  gap = "sm",
}: Props): ReactElement {
  return (
    <Column gap={gap} role="list">
      {items.map((item) => (
        <Row key={item} align="flex-start" role="listitem">
          <AppText
            variant={variant}
            weight="heavy"
            tone={bulletTone}
            style={styles.bullet}
            aria-hidden
          >
            •
          </AppText>
          <AppText variant={variant}>{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ bullet: { flexShrink: 0 } });
