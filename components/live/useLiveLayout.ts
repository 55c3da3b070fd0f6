import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppearance } from "../../src/ui/appearance";
import { MAX_CONTENT_WIDTH } from "../../src/ui/tokens";

const MIN_TABLET_HEIGHT = 1000;
const MIN_REGULAR_HEIGHT = 740;
const MIN_COMPACT_HEIGHT = 564;

interface LiveLayout {
  isCompact: boolean;
  /** The controls do not fit, so all but the timer and the CPR button scroll. */
  isScrolling: boolean;
  /** From 0 on the shortest screen that fits to 1 on a regular one. */
  heightRatio: number;
  /** Enlarges the figures and labels on a tablet, which is read from further away. */
  contentScale: number;
}

/** Depends only on the window and the text size, so no session state can move a control. */
export function useLiveLayout(): LiveLayout {
  const { isLargeText } = useAppearance();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const usableHeight = height - insets.top - insets.bottom;
  const heightRatio =
    (usableHeight - MIN_COMPACT_HEIGHT) / (MIN_REGULAR_HEIGHT - MIN_COMPACT_HEIGHT);
  return {
    heightRatio: Math.min(Math.max(heightRatio, 0), 1),
    contentScale: usableHeight >= MIN_TABLET_HEIGHT && width >= MAX_CONTENT_WIDTH ? 1.5 : 1,
    isCompact: usableHeight < MIN_REGULAR_HEIGHT,
    isScrolling: isLargeText || usableHeight < MIN_COMPACT_HEIGHT,
  };
}
