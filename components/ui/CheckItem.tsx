import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook, useTheme } from "../../src/ui/appearance";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column } from "./Stack";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "onPress"> {
  title: string;
  subtitle?: string;
  isChecked: boolean;
}

export function CheckItem({ title, subtitle, isChecked, ...props }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} style={styles.item} {...props}>
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" color={theme.tones.success.onSolid} size={18} />}
      </View>
      <Column grows>
        <AppText variant="label" weight="semibold">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" tone="neutral">
            {subtitle}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  item: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.md,
    minHeight: TARGET_SIZES.gloved,
    paddingVertical: SPACING.sm,
  },
  box: {
    alignItems: "center",
    borderColor: theme.controlOutline,
    borderRadius: 8,
    borderWidth: 2,
    height: 26,
    justifyContent: "center",
    width: 26,
  },
  checkedBox: {
    backgroundColor: theme.tones.success.solid,
    borderColor: theme.tones.success.solid,
  },
}));
