import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII, SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

interface Props {
  tone: Tone;
  name: string;
  amount: string;
  /** Makes the name and the amount a link. */
  onOpen?: () => void;
  logButton: ReactNode;
  /** The lines under the amount. */
  children: ReactNode;
}

/** A dose or a shock inside a protocol step. */
export function TreatmentCard({
  tone,
  name,
  amount,
  onOpen,
  logButton,
  children,
}: Props): ReactElement {
  const colors = useTheme().tones[tone];
  const heading = (
    <>
      <Row gap="xs">
        <AppText variant="label" tone={tone}>
          {name}
        </AppText>
        {onOpen && <Icon name="chevron-forward" color={colors.text} size={14} />}
      </Row>
      <FontScaleLimit maxScale={1.25}>
        <AppText variant={amount.length > 10 ? "title" : "display"} tone={tone}>
          {amount}
        </AppText>
      </FontScaleLimit>
    </>
  );
  return (
    <Column gap="xs" style={[styles.card, { backgroundColor: colors.tint }]}>
      <Row wraps justify="space-between">
        {onOpen ? (
          <Touchable role="link" style={styles.heading} onPress={onOpen}>
            {heading}
          </Touchable>
        ) : (
          <View style={styles.heading}>{heading}</View>
        )}
        {logButton}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.tile, paddingHorizontal: 14, paddingVertical: SPACING.md },
  heading: { flexGrow: 1, maxWidth: "100%", minHeight: TARGET_SIZES.standard },
});
