import { type ReactElement, type ReactNode, useMemo } from "react";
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
  const limitedAppearance = useMemo(
    () => ({
      ...appearance,
      fontScale,
      isLargeText: false,
    }),
    [appearance, fontScale],
  );
  return <AppearanceContext value={limitedAppearance}>{children}</AppearanceContext>;
}
