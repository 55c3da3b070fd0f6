import type { ReactElement, ReactNode } from "react";
import { createStylesHook, useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { useLiveLayout } from "./useLiveLayout";

interface Props {
  icon?: IconName;
  tone: Tone;
  label: string;
  onPress: () => unknown;
  /** A `TileFigure`. */
  children: ReactNode;
}

/** A large event button that also shows the state of its subject, to be read from a metre away. */
export function EventTile({ icon, tone, label, onPress, children }: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const { isCompact, contentScale } = useLiveLayout();

  return (
    <Touchable onPress={onPress} style={[surfaces.tile, styles.tile]}>
      <Row style={styles.heading}>
        {icon && !isCompact && (
          <Icon name={icon} color={theme.tones[tone].text} size={15 * contentScale} />
        )}
        <AppText variant="footnote" weight="bold">
          {label}
        </AppText>
      </Row>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  tile: {
    justifyContent: "center",
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    paddingVertical: isLargeText ? SPACING.md : 0,
  },
  heading: { gap: 3 },
}));
