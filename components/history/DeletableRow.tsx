import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { createStylesHook, useTheme } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { useDeleteSession } from "../review/useDeleteSession";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

interface Props {
  sessionId: string;
  /** The list keeps one row swiped at most. */
  isSwiped: boolean;
  onSwipeChange: (sessionId: string, isSwiped: boolean) => void;
  children: ReactNode;
}

/** A History row: a tap opens the review; a swipe or a screen-reader action offers Delete. */
export function DeletableRow({
  sessionId,
  isSwiped,
  onSwipeChange,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onSolid } = useTheme().tones.danger;
  const navigation = useNavigation();
  const deleteSession = useDeleteSession();
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => {
    const row = swipeable.current;
    return isSwiped ? () => row?.close() : undefined;
  }, [isSwiped]);

  async function requestDeletion(): Promise<void> {
    if (!(await deleteSession(sessionId))) swipeable.current?.close();
  }

  function openReview(): void {
    if (!isSwiped) navigation.navigate("SessionReview", { sessionId });
  }

  function renderDeleteAction(): ReactElement {
    return (
      <View style={styles.actionArea}>
        {isSwiped && (
          <Touchable style={styles.action} onPress={requestDeletion}>
            <Icon name="trash-outline" color={onSolid} />
            <FontScaleLimit maxScale={1.5}>
              <AppText variant="footnote" weight="bold" color={onSolid}>
                {t("common.delete")}
              </AppText>
            </FontScaleLimit>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => onSwipeChange(sessionId, true)}
      onSwipeableClose={() => onSwipeChange(sessionId, false)}
    >
      <Touchable
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={requestDeletion}
        style={styles.row}
        onPress={openReview}
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  row: { backgroundColor: theme.surface, paddingHorizontal: SPACING.lg },
  actionArea: { width: 88 },
  action: {
    alignItems: "center",
    backgroundColor: theme.tones.danger.solid,
    flex: 1,
    justifyContent: "center",
  },
}));
