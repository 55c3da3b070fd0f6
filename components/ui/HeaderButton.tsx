import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useAppearance } from "../../src/ui/appearance";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";

/** Under this width, in points at the default text size, a title needs the label's room. */
const MIN_LABELED_WIDTH = 375;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The action at the end of a title bar: a pill, or only its icon where the bar is narrow. */
export function HeaderButton(props: Props): ReactElement {
  const { width } = useWindowDimensions();
  const { fontScale } = useAppearance();

  return width / fontScale < MIN_LABELED_WIDTH ? (
    <IconButton {...props} />
  ) : (
    <Button {...props} tone="neutral" variant="outlined" size="small" />
  );
}
