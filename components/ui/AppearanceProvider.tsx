import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { useServices } from "../../src/services/ServicesContext";
import { AppearanceContext } from "../../src/ui/appearance";
import { DARK_THEME, LIGHT_THEME } from "../../src/ui/themes";

const LARGE_TEXT_SCALE = 1.2;
const MIN_TABLET_SIZE = 700;
/** The screens are laid out for this width, and shrink in proportion below it. */
const BASE_WIDTH = 360;

/** Follows the system's color scheme, text size and Reduce Motion, and the window's size. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { accessibility } = useServices();
  const systemFontScale = useSyncExternalStore(
    accessibility.addFontScaleListener,
    accessibility.getFontScale,
  );
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => accessibility.addReduceMotionListener(setIsMotionReduced), [accessibility]);
  const { width, height } = useWindowDimensions();
  const windowScale =
    Math.min(width, height) >= MIN_TABLET_SIZE ? 1.2 : Math.min(width / BASE_WIDTH, 1);
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const appearance = {
    theme,
    windowScale,
    isNarrow: windowScale < 1,
    fontScale: systemFontScale * windowScale,
    isLargeText: systemFontScale > LARGE_TEXT_SCALE,
    isMotionReduced,
  };
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
