import type { ReactElement, ReactNode } from "react";
import { AppearanceContext, useAppearance } from "../../src/ui/appearance";

interface Props {
  minScale?: number;
  maxScale: number;
  children: ReactNode;
}

/** Bounds the text size of `children`, for bars and graphics whose size is fixed. */
export function FontScaleLimit({ minScale = 0, maxScale, children }: Props): ReactElement {
  const appearance = useAppearance();
  const fontScale = Math.max(
    Math.min(appearance.fontScale, maxScale * Math.min(appearance.windowScale, 1)),
    minScale,
  );
  // Style sheets are cached by appearance, so an unchanged one is passed on as it is.
  const isUnchanged = fontScale === appearance.fontScale && !appearance.isLargeText;
  const limitedAppearance = isUnchanged
    ? appearance
    : { ...appearance, fontScale, isLargeText: false };
  return <AppearanceContext value={limitedAppearance}>{children}</AppearanceContext>;
}
