import type { ReactElement, ReactNode } from "react";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { createStylesHook, useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import { IconBadge } from "../ui/IconBadge";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { useLiveLayout } from "./useLiveLayout";

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  /** A count or a time, shown opposite the icon. */
  cornerText: string | undefined;
  onPress: () => unknown;
  /** The line of status under the label. */
  children: ReactNode;
}

/** A large event button that also shows the state of its subject. */
export function EventTile({
  icon,
  tone,
  label,
  cornerText,
  onPress,
  children,
}: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const { isCompact, contentScale } = useLiveLayout();
  return (
    // The reversed column puts the label first in the accessible name.
    <Touchable
      guardMs={LOG_GUARD_MS}
      onPress={onPress}
      style={[surfaces.tile, styles.tile, !isCompact && styles.regular]}
    >
      <Column>
        <AppText variant={isCompact ? "detail" : "label"} weight="bold">
          {label}
        </AppText>
        {children}
      </Column>
      <Row gap="none" justify="space-between">
        {isCompact ? (
          <Icon name={icon} color={theme.tones[tone].text} size={16} />
        ) : (
          <IconBadge icon={icon} tone={tone} size={38 * contentScale} />
        )}
        <AppText variant="caption" weight="bold" tone="neutral" isTabular>
          {cornerText}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  tile: {
    flexDirection: "column-reverse",
    justifyContent: isLargeText ? "flex-end" : "center",
    paddingBottom: isLargeText ? SPACING.lg : SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingTop: isLargeText ? SPACING.sm : 2,
  },
  regular: {
    gap: SPACING.xs,
    justifyContent: "space-between",
    paddingBottom: 18,
    paddingHorizontal: 10,
    paddingTop: 10,
  },
}));
