import { useNavigation } from "@react-navigation/native";
import { lazy, type ReactElement, type ReactNode, Suspense } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { useDeleteSession } from "../review/useDeleteSession";
import { Touchable } from "../ui/Touchable";

/** Nothing else needs Gesture Handler and Reanimated, so they load after the first rows are drawn. */
const SwipeToDelete = lazy(() => import("./SwipeToDelete"));

interface Props {
  sessionId: string;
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
  const theme = useTheme();
  const navigation = useNavigation();
  const deleteSession = useDeleteSession();

  async function requestDeletion(): Promise<void> {
    if (!(await deleteSession(sessionId))) onSwipeChange(sessionId, false);
  }

  function openReview(): void {
    if (!isSwiped) navigation.navigate("SessionReview", { sessionId });
  }

  const row = (
    <Touchable
      accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
      onAccessibilityAction={requestDeletion}
      style={{ backgroundColor: theme.surface, paddingHorizontal: SPACING.lg }}
      onPress={openReview}
    >
      {children}
    </Touchable>
  );

  return (
    <Suspense fallback={row}>
      <SwipeToDelete
        isSwiped={isSwiped}
        onSwipeChange={(isOpen) => onSwipeChange(sessionId, isOpen)}
        onDelete={requestDeletion}
      >
        {row}
      </SwipeToDelete>
    </Suspense>
  );
}
