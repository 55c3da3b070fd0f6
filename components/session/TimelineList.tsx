import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import type { Session } from "../../src/record/sessionRecord";
import { useAppSelector } from "../../src/store/hooks";
import { selectEventRows } from "../../src/store/selectors/sessionSelectors";
import { SPACING } from "../../src/ui/tokens";
import { ListCell } from "../ui/ListCell";
import { MessagePanel } from "../ui/MessagePanel";
import { Touchable } from "../ui/Touchable";
import { TimelineRow } from "./TimelineRow";

interface Props {
  session: Session;
  onSelect: (eventId: string) => void;
}

/** The open session's events, newest first. */
export function TimelineList({ session, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const rows = [...useAppSelector(selectEventRows)].reverse();

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.event.id}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <MessagePanel
          icon="list-outline"
          title={t("session.nothingLogged")}
          message={t("sheets.timeline.emptyMessage")}
        />
      }
      renderItem={({ item: row, index }) => (
        <ListCell index={index} cellCount={rows.length}>
          <Touchable guardMs={LOG_GUARD_MS} onPress={() => onSelect(row.event.id)}>
            <TimelineRow row={row} session={session} />
          </Touchable>
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: SPACING.lg, paddingTop: SPACING.xs } });
