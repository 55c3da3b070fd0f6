import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAppearance } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Column, Row } from "./Stack";

export interface ItemLayoutProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Always sits under the text. */
  footnote?: ReactNode;
  /** Sits beside the text, or under it at large text sizes. */
  accessory?: ReactNode;
  /** A narrow element that always stays at the end of the row. */
  trailing?: ReactNode;
}

/** The anatomy of a list row. The icon gives its room to the text at large text sizes. */
export function ItemLayout({
  icon,
  tone,
  title,
  subtitle,
  footnote,
  accessory,
  trailing,
}: ItemLayoutProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <Row gap="md" style={styles.row}>
      {icon && !isLargeText && <IconBadge icon={icon} tone={tone} />}
      <Column grows style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" tone="neutral">
            {subtitle}
          </AppText>
        )}
        {footnote && <Row>{footnote}</Row>}
        {isLargeText && accessory && <Row>{accessory}</Row>}
      </Column>
      {!isLargeText && accessory}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: 10 },
  text: { gap: 2 },
});
