import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeDay } from "../../src/review/historyDays";
import { useAppSelector } from "../../src/store/hooks";
import { EndedSessionItem } from "../history/SessionItem";
import { useTodayNumber } from "../history/useTodayNumber";
import { ItemLayout } from "../ui/ItemLayout";
import { ListCard } from "../ui/ListCard";
import { Touchable } from "../ui/Touchable";

export function LastSessionCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayNumber = useTodayNumber();
  const entry = useAppSelector((state) => state.history.entries[0]);
  return (
    <ListCard>
      {entry ? (
        <Touchable onPress={() => navigation.navigate("SessionReview", { sessionId: entry.id })}>
          <EndedSessionItem entry={entry} day={describeDay(entry, todayNumber, t)} />
        </Touchable>
      ) : (
        <ItemLayout
          icon="time-outline"
          tone="neutral"
          title={t("history.empty.title")}
          subtitle={t("history.empty.message")}
        />
      )}
    </ListCard>
  );
}
