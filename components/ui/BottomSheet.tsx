import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../../src/ui/appearance";
import { MAX_CONTENT_WIDTH, RADII, SPACING } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { ContentScrollView } from "./ContentScrollView";
import { EntranceView } from "./EntranceView";
import { FontScaleLimit } from "./FontScaleLimit";
import { IconButton } from "./IconButton";
import { useGuardedView } from "./PressGuardProvider";
import { Column, Row } from "./Stack";
import { Touchable } from "./Touchable";

/** The rest of the height keeps the Live Session's timer visible above the sheet. */
const MAX_HEIGHT_RATIO = 0.72;

interface Props {
  title: string;
  subtitle?: string;
  /** Stays above the scrolling content. */
  toolbar?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Set when `children` is a virtualized list, which scrolls by itself. */
  hasOwnScrolling?: boolean;
  /** Keeps the sheet at its full height, so its controls stay put when its content changes. */
  isFullHeight?: boolean;
  /** Lets the sheet cover the timer on a small screen, for content that must not scroll. */
  mayCoverTimer?: boolean;
  /** The content scrolls back to its top when this changes. */
  scrollResetKey?: string | number;
  children: ReactNode;
}

/** The content of a transparent modal route. */
export function BottomSheet({
  title,
  subtitle,
  toolbar,
  footer,
  hasOwnScrolling,
  isFullHeight,
  mayCoverTimer,
  scrollResetKey,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const closeSheet = useCloseSheet();
  // Only the top sheet dims the screen, so the timer stays legible under several.
  const isFocused = useIsFocused();
  useGuardedView();
  const bounds = {
    maxHeight: (height - insets.top) * (mayCoverTimer ? 1 : MAX_HEIGHT_RATIO),
    flexGrow: isFullHeight ? 1 : 0,
    paddingBottom: insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, isFocused && styles.scrim, { paddingTop: insets.top }]}
    >
      <Touchable
        aria-label={t("common.close")}
        onPress={closeSheet}
        style={StyleSheet.absoluteFill}
      />
      <EntranceView
        offsetY={48}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => closeSheet()}
        style={[styles.panel, bounds]}
      >
        <FontScaleLimit maxScale={1.3}>
          <Row style={styles.section}>
            <Column grows style={styles.heading}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="footnote" tone="neutral">
                  {subtitle}
                </AppText>
              )}
            </Column>
            <IconButton icon="close" label={t("common.close")} onPress={closeSheet} />
          </Row>
        </FontScaleLimit>
        {toolbar && <View style={styles.section}>{toolbar}</View>}
        {hasOwnScrolling ? (
          children
        ) : (
          <ContentScrollView key={scrollResetKey} contentStyle={styles.content}>
            {children}
          </ContentScrollView>
        )}
        {footer && (
          <View style={[styles.section, styles.footer]}>
            <FontScaleLimit maxScale={1.3}>{footer}</FontScaleLimit>
          </View>
        )}
      </EntranceView>
    </KeyboardAvoidingView>
  );
}

/**
 * Returns a function that runs `commit` and closes the current sheet. A sheet that is already
 * closing ignores the call, so a picker commits once per opening.
 */
export function useCloseSheet(): (commit?: () => unknown) => void {
  const navigation = useNavigation();
  return (commit) => {
    if (!navigation.isFocused()) return;
    commit?.();
    navigation.goBack();
  };
}

const useStyles = createStylesHook(({ theme }) => ({
  scrim: { backgroundColor: theme.sheetScrim },
  overlay: {
    flex: 1,
    justifyContent: "flex-end",
    overflow: "hidden",
  },
  panel: {
    alignSelf: "center",
    backgroundColor: theme.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: `0 0 0 1px ${theme.border}`,
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: SPACING.lg,
    width: "100%",
  },
  section: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
  heading: { paddingLeft: SPACING.xs },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    borderColor: theme.border,
    borderTopWidth: 1,
    paddingBottom: SPACING.md,
    paddingTop: 10,
  },
}));
