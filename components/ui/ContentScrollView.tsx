import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useTheme } from "../../src/ui/appearance";

const SCROLL_THROTTLE_MS = 100;

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling part of a screen or a sheet. A hairline shows where its content passes under the header. */
export function ContentScrollView({ contentStyle, children }: Props): ReactElement {
  const theme = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      style={[styles.frame, { borderColor: isScrolled ? theme.border : "transparent" }]}
      contentContainerStyle={contentStyle}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ frame: { borderTopWidth: 1, marginTop: -1 } });
