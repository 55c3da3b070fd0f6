import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { describeEvent } from "../../src/format/describeEvent";
import type { EventRow } from "../../src/session/eventRows";
import { useAppSelector } from "../../src/store/hooks";
import { selectEventRows } from "../../src/store/selectors/sessionSelectors";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { getValueEditor } from "../entry/valueEditors";
import { useScrollHairline } from "../ui/ContentScrollView";
import { IconButton } from "../ui/IconButton";
import { ListCell } from "../ui/ListCell";
import { MessagePanel } from "../ui/MessagePanel";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { TimelineRow } from "./TimelineRow";

/** The open session's events, newest first. */
export function TimelineList(): ReactElement {
  const { t } = useTranslation();
  const hairlineProps = useScrollHairline();
  const rows = [...useAppSelector(selectEventRows)].reverse();

  return (
    <FlatList
      {...hairlineProps}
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
          <CorrectableRow row={row} />
        </ListCell>
      )}
    />
  );
}

/** The row opens its correction. The pencil goes straight to its value. */
function CorrectableRow({ row }: { row: EventRow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event } = row;
  const valueEditor = !event.isVoided && getValueEditor(event);

  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        style={styles.entry}
        onPress={() => navigation.navigate("Correction", { eventId: event.id })}
      >
        <TimelineRow row={row} />
      </Touchable>
      {valueEditor && (
        <IconButton
          icon="create-outline"
          label={`${t("common.change")}, ${describeEvent(event, t)}`}
          onPress={() => navigation.dispatch(StackActions.push(...valueEditor))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.sm },
  entry: { flex: 1, justifyContent: "center", minHeight: TARGET_SIZES.gloved },
  list: { padding: SPACING.lg, paddingTop: SPACING.xs },
});
