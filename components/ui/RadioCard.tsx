import type { ReactElement, ReactNode } from "react";
import { createStylesHook, useTheme } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { useSurfaceStyles } from "./Card";
import { Icon } from "./Icon";
import { ItemLayout, type ItemLayoutProps } from "./ItemLayout";
import { Column } from "./Stack";
import { Touchable } from "./Touchable";

interface Props extends Pick<ItemLayoutProps, "icon" | "tone" | "title" | "subtitle"> {
  isSelected: boolean;
  onPress: () => void;
  /** Shown only while the card is selected. */
  children?: ReactNode;
}

export function RadioCard({ isSelected, onPress, children, ...layout }: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const radio = isSelected ? (
    <Icon name="checkmark-circle" color={theme.tones.primary.graphic} size={26} />
  ) : (
    <Icon name="ellipse-outline" color={theme.controlOutline} size={26} />
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[surfaces.card, styles.card, isSelected && styles.selected]}
      onPress={onPress}
    >
      <ItemLayout {...layout} trailing={radio} />
      {isSelected && children && (
        <Column gap="sm" style={styles.details}>
          {children}
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  card: { gap: 0, paddingVertical: 2 },
  selected: {
    borderColor: theme.tones.primary.graphic,
    boxShadow: `0 0 0 1px ${theme.tones.primary.graphic}`,
  },
  details: { paddingBottom: SPACING.md },
}));
