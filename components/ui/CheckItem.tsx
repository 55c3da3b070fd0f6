import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook, useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column } from "./Stack";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "onPress"> {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  tone?: Tone;
}

export function CheckItem({
  title,
  subtitle,
  isChecked,
  tone = "primary",
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const { solid, onSolid } = useTheme().tones[tone];
  return (
    <Touchable role="checkbox" aria-checked={isChecked} style={styles.item} {...props}>
      <View style={[styles.box, isChecked && { backgroundColor: solid, borderColor: solid }]}>
        {isChecked && <Icon name="checkmark" color={onSolid} size={18} />}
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
}));
