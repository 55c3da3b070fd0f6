import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../../src/ui/appearance";
import { MAX_CONTENT_WIDTH, RADII } from "../../src/ui/tokens";

interface Props {
  hasCircles?: boolean;
  columnCount?: number;
  children: ReactNode;
}

/** Fills the window, and centers its content below the status bar and above the keyboard. */
export function PageBackground({ hasCircles, columnCount = 1, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {hasCircles && (
        <View style={[StyleSheet.absoluteFill, styles.circles]}>
          <View style={[styles.circle, styles.upperCircle]} />
          <View style={[styles.circle, styles.lowerCircle]} />
        </View>
      )}
      <View
        style={[
          styles.content,
          { maxWidth: MAX_CONTENT_WIDTH * columnCount, paddingTop: insets.top },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  page: { backgroundColor: theme.page, flex: 1 },
  circles: { overflow: "hidden" },
  circle: { backgroundColor: theme.pageCircle, borderRadius: RADII.round, position: "absolute" },
  upperCircle: { height: 260, right: -70, top: -90, width: 260 },
  lowerCircle: { height: 230, left: -110, top: "42%", width: 230 },
  content: { alignSelf: "center", flex: 1, width: "100%" },
}));
