export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { badge: 13, tile: 18, card: 24, sheet: 32, round: 999 } as const;

/** Minimum touch targets in points. `gloved` is for controls that log an event. */
export const TARGET_SIZES = { standard: 44, gloved: 56 } as const;

export const MAX_CONTENT_WIDTH = 600;

export const TRANSITION_MS = 180;

/** `maxScale` caps the system text size; text that starts large needs less enlargement. */
export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 35, weight: "heavy", letterSpacing: -0.2, maxScale: 1.3 },
  headline: { fontSize: 24, lineHeight: 30, weight: "heavy", letterSpacing: -0.2, maxScale: 1.4 },
  title: { fontSize: 20, lineHeight: 26, weight: "heavy", letterSpacing: -0.2, maxScale: 1.6 },
  heading: { fontSize: 17, lineHeight: 22, weight: "bold", letterSpacing: -0.2, maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 23, weight: "medium", letterSpacing: 0, maxScale: 2 },
  label: { fontSize: 15, lineHeight: 20, weight: "bold", letterSpacing: -0.2, maxScale: 2 },
  detail: { fontSize: 14, lineHeight: 20, weight: "medium", letterSpacing: 0, maxScale: 2 },
  footnote: { fontSize: 13, lineHeight: 17, weight: "medium", letterSpacing: -0.1, maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: "medium", letterSpacing: -0.1, maxScale: 2 },
  overline: { fontSize: 12, lineHeight: 16, weight: "bold", letterSpacing: 0.6, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The code points of the two Material Design Icons glyphs that Ionicons lacks. */
export const MEDICAL_GLYPHS = { needle: 0xf0391, lungs: 0xf1084 };
