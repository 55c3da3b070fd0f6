import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTheme } from "../../src/ui/appearance";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

interface Props {
  /** The list keeps one row swiped at most. */
  isSwiped: boolean;
  onSwipeChange: (isSwiped: boolean) => void;
  onDelete: () => unknown;
  children: ReactNode;
}

/** Lets `children` slide left to reveal Delete. It is the default export because it is imported lazily. */
export default function SwipeToDelete({
  isSwiped,
  onSwipeChange,
  onDelete,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { solid, onSolid } = useTheme().tones.danger;
  const swipeable = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const row = swipeable.current;
    return isSwiped ? () => row?.close() : undefined;
  }, [isSwiped]);

  function renderDeleteAction(): ReactElement {
    return (
      <View style={styles.actionArea}>
        {isSwiped && (
          <Touchable style={[styles.action, { backgroundColor: solid }]} onPress={onDelete}>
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
    <GestureHandlerRootView testID="swipeable-row" style={styles.root}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => onSwipeChange(true)}
        onSwipeableClose={() => onSwipeChange(false)}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  actionArea: { width: 88 },
  action: { alignItems: "center", flex: 1, justifyContent: "center" },
});
