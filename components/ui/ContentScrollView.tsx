import { type ReactElement, type ReactNode, useState } from "react";
import {
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useTheme } from "../../src/ui/appearance";

const SCROLL_THROTTLE_MS = 100;

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling part of a screen or a sheet. */
export function ContentScrollView({ contentStyle, children }: Props): ReactElement {
  const hairlineProps = useScrollHairline();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...hairlineProps}
    >
      {children}
    </ScrollView>
  );
}

/** Returns the props that give a scroll view or a list a hairline where it passes under its header. */
export function useScrollHairline(): Pick<
  ScrollViewProps,
  "scrollEventThrottle" | "onScroll" | "style"
> {
  const theme = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    scrollEventThrottle: SCROLL_THROTTLE_MS,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    style: [styles.frame, { borderColor: isScrolled ? theme.border : "transparent" }],
  };
}

const styles = StyleSheet.create({ frame: { borderTopWidth: 1, marginTop: -1 } });
