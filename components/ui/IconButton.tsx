import type { ReactElement } from "react";
import { createStylesHook, useTheme } from "../../src/ui/appearance";
import { RADII, TARGET_SIZES } from "../../src/ui/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, ...props }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} color={theme.text} size={21} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  button: {
    alignItems: "center",
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderRadius: RADII.round,
    borderWidth: 1,
    height: TARGET_SIZES.standard,
    justifyContent: "center",
    width: TARGET_SIZES.standard,
  },
}));
