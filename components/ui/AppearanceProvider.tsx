import { type ReactElement, type ReactNode, useMemo, useSyncExternalStore } from "react";
import { useColorScheme } from "react-native";
import { useServices } from "../../src/services/ServicesContext";
import type { Language } from "../../src/settings/settings";
import { AppearanceContext } from "../../src/ui/appearance";
import { DARK_THEME, LIGHT_THEME } from "../../src/ui/themes";
import { FONT_FAMILIES } from "../../src/ui/tokens";

const LARGE_TEXT_SCALE = 1.2;

interface Props {
  language: Language;
  children: ReactNode;
}

/** Follows the system's color scheme and text size. */
export function AppearanceProvider({ language, children }: Props): ReactElement {
  const { accessibility } = useServices();
  const fontScale = useSyncExternalStore(
    accessibility.addFontScaleListener,
    accessibility.getFontScale,
  );
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const appearance = useMemo(
    () => ({
      theme,
      fontFamilies: FONT_FAMILIES[language],
      fontScale,
      isLargeText: fontScale > LARGE_TEXT_SCALE,
    }),
    [theme, language, fontScale],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
