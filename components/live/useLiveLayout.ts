import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppearance } from "../../src/ui/appearance";
import { MAX_CONTENT_WIDTH, SPACING } from "../../src/ui/tokens";

const MIN_SIDE_PANEL_WIDTH = 960;
const MIN_TABLET_HEIGHT = 1000;
const MIN_REGULAR_HEIGHT = 740;
const MIN_COMPACT_HEIGHT = 564;

/** Heights in points. A row shares any spare height in proportion to its `growth`. */
const ROW_SIZES = {
  header: { compact: 44, regular: 44, growth: 0 },
  timer: { compact: 88, regular: 142, growth: 3 },
  measurements: { compact: 52, regular: 62, growth: 1.5 },
  action: { compact: 58, regular: 68, growth: 1 },
  drug: { compact: 56, regular: 66, growth: 1 },
  eventTiles: { compact: 74, regular: 112, growth: 2.5 },
  actionTiles: { compact: 56, regular: 60, growth: 0.5 },
  cpr: { compact: 56, regular: 64, growth: 1 },
  lastEvent: { compact: 44, regular: 44, growth: 0 },
};

export type LiveRowId = keyof typeof ROW_SIZES;

interface LiveLayout {
  /** Returns a row's height in the fixed layout, with the gap around it. */
  getRowHeight(rowId: LiveRowId): number;
  /** The same without the gap, and without its share of any spare height. */
  getMinRowHeight(rowId: LiveRowId): number;
  rowGap: number;
  isCompact: boolean;
  /** The controls do not fit, so all but the timer and the CPR button scroll. */
  isScrolling: boolean;
  /** From 0 on the shortest screen that fits to 1 on a regular one. */
  heightRatio: number;
  /** Over 1 on an upright tablet, which is read from further away. Under 1 on the narrowest phones. */
  contentScale: number;
  /** A tablet in landscape has room for the summary and the timeline. */
  hasSidePanel: boolean;
}

/** Depends only on the window and the text size, so no session state can move a control. */
export function useLiveLayout(): LiveLayout {
  const { isLargeText, windowScale } = useAppearance();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const usableHeight = height - insets.top - insets.bottom;
  const heightRatio =
    (usableHeight - MIN_COMPACT_HEIGHT) / (MIN_REGULAR_HEIGHT - MIN_COMPACT_HEIGHT);
  const isCompact = usableHeight < MIN_REGULAR_HEIGHT;
  const rowGap = isCompact ? SPACING.xs : SPACING.sm;
  const sizeName = isCompact ? "compact" : "regular";

  function getRowHeight(rowId: LiveRowId): number {
    const rows = Object.values(ROW_SIZES);
    const spareHeight = rows.reduce((height, row) => height - row[sizeName] - rowGap, usableHeight);
    const totalGrowth = rows.reduce((total, row) => total + row.growth, 0);
    const row = ROW_SIZES[rowId];
    return row[sizeName] + rowGap + (Math.max(spareHeight, 0) * row.growth) / totalGrowth;
  }

  return {
    getRowHeight,
    getMinRowHeight: (rowId) => ROW_SIZES[rowId][sizeName],
    rowGap,
    heightRatio: Math.min(Math.max(heightRatio, 0), 1),
    contentScale:
      usableHeight >= MIN_TABLET_HEIGHT && width >= MAX_CONTENT_WIDTH
        ? 1.5
        : Math.min(windowScale, 1),
    hasSidePanel: width >= MIN_SIDE_PANEL_WIDTH && width > height,
    isCompact,
    isScrolling: isLargeText || usableHeight < MIN_COMPACT_HEIGHT,
  };
}
