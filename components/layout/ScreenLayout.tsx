import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useContext } from "react";
import { StyleSheet, useWindowDimensions, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../src/ui/appearance";
import { MAX_CONTENT_WIDTH, RADII, SPACING } from "../../src/ui/tokens";
import { SessionBar } from "../session/SessionBar";
import { ContentScrollView } from "../ui/ContentScrollView";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { PageBackground } from "../ui/PageBackground";
import { Column } from "../ui/Stack";
import { StorageNotice } from "./StorageNotice";
import { Toast } from "./Toast";

interface Props {
  header?: ReactNode;
  hasCircles?: boolean;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Set when `children` is a virtualized list, which scrolls by itself. */
  hasOwnScrolling?: boolean;
  /** The content scrolls back to its top when this changes. */
  scrollResetKey?: string | number;
  children: ReactNode;
}

/** The frame of every screen but the Live Session: header, session bar, content and footer. */
export function ScreenLayout({
  header,
  hasCircles,
  footer,
  hasOwnScrolling,
  scrollResetKey,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const theme = useTheme();
  const isWideWindow = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const isFocused = useIsFocused();
  // Visited tabs stay mounted, and their session bars would otherwise all render each second.
  const isHiddenTab = useContext(BottomTabBarHeightContext) !== undefined && !isFocused;
  const contentPadding = useContentPadding(Boolean(footer));

  return (
    <PageBackground hasCircles={hasCircles}>
      <Column gap="md" style={styles.header}>
        {header}
        {!isHiddenTab && <SessionBar />}
        <StorageNotice />
        <Toast />
      </Column>
      {hasOwnScrolling ? (
        children
      ) : (
        <ContentScrollView key={scrollResetKey} contentStyle={[styles.content, contentPadding]}>
          {children}
        </ContentScrollView>
      )}
      {footer && (
        <Column
          gap="sm"
          style={[
            styles.footer,
            isWideWindow && styles.floatingFooter,
            {
              backgroundColor: theme.surface,
              borderColor: theme.border,
              paddingBottom: insets.bottom + SPACING.md,
            },
          ]}
        >
          <FontScaleLimit maxScale={1.3}>{footer}</FontScaleLimit>
        </Column>
      )}
    </PageBackground>
  );
}

/** Returns the padding that keeps scrolling content clear of the tab bar and the home bar. */
export function useContentPadding(hasFooter: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  const coveredHeight = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  return {
    paddingBottom: hasFooter ? SPACING.md : coveredHeight + SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  };
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  content: { flexGrow: 1, gap: SPACING.md },
  floatingFooter: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingTop: SPACING.lg,
  },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACING.lg, paddingTop: 10 },
});
