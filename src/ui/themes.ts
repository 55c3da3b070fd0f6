export type Tone = "primary" | "danger" | "success" | "warning" | "drug" | "neutral";

interface ToneColors {
  /** Rings, bars and other graphics. */
  graphic: string;
  /** A background for `onSolid` text. */
  solid: string;
  onSolid: string;
  /** Text on `tint` or on any neutral background. */
  text: string;
  tint: string;
}

export interface Theme {
  isDark: boolean;
  page: string;
  sheet: string;
  pageCircle: string;
  surface: string;
  inset: string;
  border: string;
  /** The outline of a control that is off, and of text fields. */
  controlOutline: string;
  text: string;
  secondaryText: string;
  /** Light enough to read the timer through. */
  sheetScrim: string;
  dialogScrim: string;
  cardBoxShadow: string;
  tones: Record<Tone, ToneColors>;
}

const WHITE = "#FFFFFF";
const DARK_SLATE = "#0F172A";

export const LIGHT_THEME: Theme = {
  isDark: false,
  page: "#F4F8FF",
  sheet: "#F4F8FF",
  pageCircle: "#E5EDFD",
  surface: WHITE,
  inset: "#EEF2F8",
  border: "#E2E8F0",
  controlOutline: "#7C8AA0",
  text: DARK_SLATE,
  secondaryText: "#475569",
  sheetScrim: "rgba(15, 23, 42, 0.32)",
  dialogScrim: "rgba(15, 23, 42, 0.5)",
  cardBoxShadow: "0 1px 2px rgba(15, 23, 42, 0.05)",
  tones: {
    primary: {
      graphic: "#1D4ED8",
      solid: "#1D4ED8",
      onSolid: WHITE,
      text: "#1D4ED8",
      tint: "#E8F0FF",
    },
    danger: {
      graphic: "#DC2626",
      solid: "#DC2626",
      onSolid: WHITE,
      text: "#B91C1C",
      tint: "#FEF2F2",
    },
    success: {
      graphic: "#16A34A",
      solid: "#166534",
      onSolid: WHITE,
      text: "#166534",
      tint: "#E7F8EC",
    },
    warning: {
      graphic: "#F59E0B",
      solid: "#F59E0B",
      onSolid: DARK_SLATE,
      text: "#92400E",
      tint: "#FFF4D6",
    },
    drug: {
      graphic: "#6D28D9",
      solid: "#6D28D9",
      onSolid: WHITE,
      text: "#6D28D9",
      tint: "#F1EBFE",
    },
    neutral: {
      graphic: "#94A3B8",
      solid: DARK_SLATE,
      onSolid: WHITE,
      text: "#475569",
      tint: "#EEF2F8",
    },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  page: "#0A1020",
  sheet: "#10182B",
  pageCircle: "#0F1A36",
  surface: "#151E33",
  inset: "#1E2A44",
  border: "#293652",
  controlOutline: "#6B7A99",
  text: "#F1F5F9",
  secondaryText: "#A9B6CC",
  sheetScrim: "rgba(0, 0, 0, 0.45)",
  dialogScrim: "rgba(0, 0, 0, 0.65)",
  cardBoxShadow: "0 1px 2px rgba(0, 0, 0, 0.3)",
  tones: {
    primary: {
      graphic: "#3B82F6",
      solid: "#2563EB",
      onSolid: WHITE,
      text: "#93B8FF",
      tint: "#182A55",
    },
    danger: {
      graphic: "#DC2626",
      solid: "#DC2626",
      onSolid: WHITE,
      text: "#FCA5A5",
      tint: "#3B161C",
    },
    success: {
      graphic: "#16A34A",
      solid: "#15803D",
      onSolid: WHITE,
      text: "#6EE7A0",
      tint: "#11301F",
    },
    warning: {
      graphic: "#F59E0B",
      solid: "#F59E0B",
      onSolid: DARK_SLATE,
      text: "#FCD34D",
      tint: "#392A0B",
    },
    drug: {
      graphic: "#8B5CF6",
      solid: "#7C3AED",
      onSolid: WHITE,
      text: "#C4B0FD",
      tint: "#2A1F52",
    },
    neutral: {
      graphic: "#6B7A99",
      solid: "#2F3E60",
      onSolid: WHITE,
      text: "#A9B6CC",
      tint: "#1E2A44",
    },
  },
};

/** A bedside monitor looks the same in both themes. */
export const MONITOR_COLORS = {
  screen: "#060A14",
  text: "#FFFFFF",
  secondaryText: "#A9B6CC",
  ecg: "#4ADE80",
  pressure: "#FCA5A5",
  spo2: "#7DD3FC",
  etco2: "#FACC15",
};
