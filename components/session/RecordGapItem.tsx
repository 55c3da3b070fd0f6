import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getGivenDrugName } from "../../src/format/describeDose";
import { formatClockMinute } from "../../src/format/formatSessionTime";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { Session } from "../../src/record/sessionRecord";
import type { RecordGap } from "../../src/session/recordGaps";
import { getValueEditor } from "../entry/valueEditors";
import { AppText } from "../ui/AppText";
import { MenuItem } from "../ui/MenuItem";

/** Something that the record lacks. It opens the sheet that adds it. */
export function RecordGapItem({
  session,
  gap,
}: {
  session: Session;
  gap: RecordGap;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderReason = (reason: string): ReactElement => (
    <AppText variant="footnote" weight="bold" tone="warning">
      {reason}
    </AppText>
  );

  if (gap.kind === "rhythm") {
    return (
      <MenuItem
        title={t("session.rhythm")}
        footnote={renderReason(t("summary.notRecorded"))}
        onPress={() => navigation.navigate("MissedEntry", { isReported: false })}
      />
    );
  }

  const { event } = gap;
  const editor = getValueEditor(event);
  return (
    <MenuItem
      title={joinTextParts([
        getGivenDrugName(event.payload),
        event.timing !== "untimed" && formatClockMinute(session, event.tMs),
      ])}
      footnote={renderReason(t("end.amountMissing"))}
      onPress={() => editor && navigation.dispatch(StackActions.push(...editor))}
    />
  );
}
