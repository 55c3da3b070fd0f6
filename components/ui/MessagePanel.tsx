import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "../../src/ui/themes";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Column } from "./Stack";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The action that leads out of this state. */
  children?: ReactNode;
}

/** An empty or error state that says what to do next. */
export function MessagePanel({ icon, tone, title, message, children }: Props): ReactElement {
  return (
    <Card style={styles.panel}>
      <Column align="center">
        <IconBadge icon={icon} tone={tone} size={72} />
      </Column>
      <Column gap="sm">
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText variant="detail" tone="neutral" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg, paddingHorizontal: 20, paddingVertical: SPACING.xxl },
});
