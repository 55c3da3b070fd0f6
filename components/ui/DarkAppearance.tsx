import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { AppearanceContext, useAppearance } from "../../src/ui/appearance";
import { DARK_THEME } from "../../src/ui/themes";

/** Gives `children` the dark theme, whatever the system's is. */
export function DarkAppearance({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppearance();
  const darkAppearance = { ...appearance, theme: DARK_THEME };

  return (
    <AppearanceContext value={darkAppearance}>
      <StatusBar style="light" />
      {children}
    </AppearanceContext>
  );
}
