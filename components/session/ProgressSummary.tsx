import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeProgress } from "../../src/format/describeProgress";
import type { Session } from "../../src/record/sessionRecord";
import { useAppSelector } from "../../src/store/hooks";
import { selectTimeline } from "../../src/store/selectors/sessionSelectors";
import { SPACING } from "../../src/ui/tokens";
import { FactRow } from "../ui/FactRow";
import { ListCard } from "../ui/ListCard";
import { useAgeMs } from "./useAgeMs";

/** The session so far, in the order in which it is read aloud at a handover. */
export function ProgressSummary({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const timeline = useAppSelector(selectTimeline);
  const elapsedMs = useAgeMs(0);

  return (
    <ListCard>
      {describeProgress(session, timeline, elapsedMs, t).map((line, index) => (
        <View key={index} style={styles.row}>
          <FactRow {...line} />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
