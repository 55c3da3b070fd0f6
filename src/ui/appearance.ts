import { createContext } from "react";
import { StyleSheet } from "react-native";
import type { Theme } from "./themes";
import { useRequiredContext } from "./useRequiredContext";

interface Appearance {
  theme: Theme;
  /** Enlarges text and icons on a tablet, and reduces them on the narrowest phones. */
  windowScale: number;
  /** Crowded rows give up their decorative icons when this is true. */
  isNarrow: boolean;
  /** The system's text size, multiplied by `windowScale`. */
  fontScale: number;
  /** Layouts that sit side by side at the default text size stack when this is true. */
  isLargeText: boolean;
  isMotionReduced: boolean;
}

export const AppearanceContext = createContext<Appearance | null>(null);

export function useAppearance(): Appearance {
  return useRequiredContext(AppearanceContext, "AppearanceContext");
}

export function useTheme(): Theme {
  return useAppearance().theme;
}

/** Returns a hook that gives a component its style sheet, built once per appearance. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (appearance: Appearance) => Styles,
): () => Styles {
  const styleSheets = new WeakMap<Appearance, Styles>();
  return function useStyles() {
    const appearance = useAppearance();
    const styles = styleSheets.get(appearance) ?? StyleSheet.create(defineStyles(appearance));
    styleSheets.set(appearance, styles);
    return styles;
  };
}
