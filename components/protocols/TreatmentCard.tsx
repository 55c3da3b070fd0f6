import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

/** A longer amount takes a smaller size, to leave its button room beside it. */
const MAX_LARGE_AMOUNT_LENGTH = 10;

interface Props {
  tone: Tone;
  name: string;
  amount: string;
  /** Makes the name and the amount a link. */
  onOpen?: () => void;
  buttons: ReactNode;
  /** The lines under the amount. */
  children: ReactNode;
}

/** A dose or a shock inside a protocol step. */
export function TreatmentCard({
  tone,
  name,
  amount,
  onOpen,
  buttons,
  children,
}: Props): ReactElement {
  const theme = useTheme();

  const heading = (
    <>
      <Row gap="xs">
        <AppText variant="label">{name}</AppText>
        {onOpen && <Icon name="chevron-forward" color={theme.secondaryText} size={14} />}
      </Row>
      <FontScaleLimit maxScale={1.25}>
        <AppText
          variant={amount.length > MAX_LARGE_AMOUNT_LENGTH ? "title" : "display"}
          tone={tone}
        >
          {amount}
        </AppText>
      </FontScaleLimit>
    </>
  );

  return (
    <Card style={styles.card}>
      <Row wraps>
        {onOpen ? (
          <Touchable role="link" style={styles.heading} onPress={onOpen}>
            {heading}
          </Touchable>
        ) : (
          <View style={styles.heading}>{heading}</View>
        )}
        <Row wraps align="stretch" style={styles.buttons}>
          {buttons}
        </Row>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  // The heading takes the free space of a shared line. On a line of their own the buttons fill it.
  heading: { flexGrow: 100, maxWidth: "100%", minHeight: TARGET_SIZES.standard },
  buttons: { flexGrow: 1, maxWidth: "100%" },
});
