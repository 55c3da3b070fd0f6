import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OUTCOME_STYLES } from "../../components/session/eventStyles";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { ListCard } from "../../components/ui/ListCard";
import { MenuItem } from "../../components/ui/MenuItem";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { getLastEntryMs, type Outcome, OUTCOMES } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { endSession } from "../../src/store/thunks/sessionThunks";
import { formatOffset } from "../../src/time/formatTime";
import type { RouteProps } from "../navigation/routes";

export function EndSessionSheet({ navigation, route }: RouteProps<"EndSession">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const session = useAppSelector((state) => state.activeRecord?.session);
  const lastEntryMs = useAppSelector(({ activeRecord }) =>
    activeRecord ? getLastEntryMs(activeRecord) : 0,
  );
  const outcomes = useAppSelector(selectPatient).episodeCount > 0 ? OUTCOMES : [...OUTCOMES, null];
  const { endTime } = route.params;
  const subtitle =
    endTime === "now"
      ? t("sheets.end.subtitle")
      : t("sheets.end.lastEventSubtitle", { offset: formatOffset(lastEntryMs) });

  function endWithOutcome(outcome: Outcome | null): void {
    if (!session) return;
    navigation.popToTop();
    navigation.navigate("SessionReview", { sessionId: session.id });
    if (session.kind === "megacode")
      navigation.navigate("MegacodeScore", { sessionId: session.id });
    dispatch(endSession(outcome, endTime));
  }

  return (
    <BottomSheet title={t("sheets.end.title")} subtitle={subtitle}>
      <ListCard>
        {outcomes.map((outcome) => {
          const outcomeKey = outcome ?? "none";
          return (
            <MenuItem
              key={outcomeKey}
              {...OUTCOME_STYLES[outcomeKey]}
              title={t(`review.outcomes.${outcomeKey}`)}
              subtitle={t(`sheets.end.outcomes.${outcomeKey}`)}
              guardMs={LOG_GUARD_MS}
              onPress={() => endWithOutcome(outcome)}
            />
          );
        })}
      </ListCard>
      <Button
        label={t("sheets.end.keepGoing")}
        variant="tinted"
        guardMs={LOG_GUARD_MS}
        onPress={closeSheet}
      />
    </BottomSheet>
  );
}
