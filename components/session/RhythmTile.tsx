import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../src/store/hooks";
import { selectLastRhythm } from "../../src/store/selectors/sessionSelectors";
import { formatOffset } from "../../src/time/formatTime";
import { AppText } from "../ui/AppText";
import { EventTile } from "./EventTile";

export function RhythmTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastRhythm = useAppSelector(selectLastRhythm, shallowEqual);
  return (
    <EventTile
      icon="pulse"
      tone="primary"
      label={t("session.rhythm")}
      cornerText={lastRhythm && formatOffset(lastRhythm.tMs)}
      onPress={() => navigation.navigate("RhythmPicker")}
    >
      <AppText variant="caption" tone="neutral">
        {lastRhythm ? t(`events.rhythms.${lastRhythm.rhythm}`) : t("session.noneYet")}
      </AppText>
    </EventTile>
  );
}
