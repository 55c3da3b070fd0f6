import type { ReactElement } from "react";
import { useTheme } from "../../src/ui/appearance";
import { Icon } from "./Icon";
import { ItemLayout, type ItemLayoutProps } from "./ItemLayout";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<ItemLayoutProps, "trailing"> & Pick<TouchableProps, "onPress">;

/** A list row that opens another screen. */
export function MenuItem({ onPress, ...layout }: Props): ReactElement {
  const theme = useTheme();
  return (
    <Touchable onPress={onPress}>
      <ItemLayout
        {...layout}
        trailing={<Icon name="chevron-forward" color={theme.secondaryText} size={18} />}
      />
    </Touchable>
  );
}
