import { LIGHT_THEME } from "./themes";

/** The app's mark on a 100 × 100 grid. The screens and the icon generator both draw from it. */
export const LOGO = {
  backgroundColor: LIGHT_THEME.tones.primary.solid,
  color: LIGHT_THEME.tones.primary.onSolid,
  cornerRadius: 30,
  tracePath: "M20 55H32L42 26L53 75L61 47L65 55H72",
  strokeWidth: 5.5,
  dot: { cx: 77, cy: 55, r: 6 },
};
