import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { CorrectionPanel } from "../../components/session/CorrectionPanel";
import { TimelineRow } from "../../components/session/TimelineRow";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { ListCell } from "../../components/ui/ListCell";
import { MessagePanel } from "../../components/ui/MessagePanel";
import { Touchable } from "../../components/ui/Touchable";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { sortEvents } from "../../src/record/sessionEvent";
import { useAppSelector } from "../../src/store/hooks";
import { selectActiveRecord } from "../../src/store/selectors/sessionSelectors";
import { createStylesHook } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";

/** Lists the open session's events, newest first, and corrects the selected one. */
export function TimelineSheet(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const record = useAppSelector(selectActiveRecord);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  if (!record) return null;
  const events = sortEvents(record.events).reverse();
  const selectedEvent = events.find((event) => event.id === selectedId);

  return (
    <BottomSheet
      title={t("sheets.timeline.title")}
      subtitle={t("sheets.timeline.subtitle")}
      hasOwnScrolling
      footer={selectedEvent && <CorrectionPanel event={selectedEvent} />}
    >
      <FlatList
        data={events}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <MessagePanel
            icon="list-outline"
            title={t("session.nothingLogged")}
            message={t("sheets.timeline.emptyMessage")}
          />
        }
        renderItem={({ item: event, index }) => {
          const isSelected = event === selectedEvent;
          return (
            <ListCell index={index} cellCount={events.length}>
              <Touchable
                aria-expanded={isSelected}
                guardMs={LOG_GUARD_MS}
                style={isSelected && styles.selected}
                onPress={() => setSelectedId(isSelected ? null : event.id)}
              >
                <TimelineRow event={event} session={record.session} />
              </Touchable>
            </ListCell>
          );
        }}
      />
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  list: { padding: SPACING.lg, paddingTop: SPACING.xs },
  selected: { backgroundColor: theme.tones.primary.tint },
}));
