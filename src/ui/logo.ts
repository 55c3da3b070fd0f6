import { LIGHT_THEME } from "./themes";

/** The app's mark on a 100 × 100 grid: a QRS inside the countdown ring. The screens and the icon generator both draw from it. */
export const LOGO = {
  backgroundColor: LIGHT_THEME.tones.primary.solid,
  color: LIGHT_THEME.tones.primary.onSolid,
  cornerRadius: 30,
  strokes: [
    { path: "M20 50A30 30 0 0 1 50 20", width: 6, opacity: 0.35 },
    { path: "M50 20A30 30 0 1 1 20 50", width: 6, opacity: 1 },
    { path: "M32 52H41L47 35L54 65L59 52H68", width: 4.5, opacity: 1 },
  ],
};
