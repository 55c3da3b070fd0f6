import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "../../src/ui/appearance";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { Icon } from "./Icon";
import { Column } from "./Stack";
import { Touchable } from "./Touchable";

interface Props {
  summary: ReactNode;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

/** Folds `children` under a row that is always visible. */
export function Disclosure({ summary, isInitiallyOpen = false, children }: Props): ReactElement {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <Column>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.summary}>
        <Column grows>{summary}</Column>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} color={theme.secondaryText} size={18} />
      </Touchable>
      {isOpen && <Column style={styles.content}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.md,
    minHeight: TARGET_SIZES.gloved,
  },
  content: { paddingBottom: SPACING.md },
});
