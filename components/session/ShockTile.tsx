import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { formatEnergy } from "../../src/format/describeEvent";
import { joinTextParts } from "../../src/format/joinTextParts";
import { useAppSelector } from "../../src/store/hooks";
import { selectLastShock } from "../../src/store/selectors/sessionSelectors";
import { formatOffset } from "../../src/time/formatTime";
import { AppText } from "../ui/AppText";
import { EventTile } from "./EventTile";

export function ShockTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shock = useAppSelector(selectLastShock, shallowEqual);
  const caption = shock
    ? joinTextParts([
        shock.energyJoules !== null && formatEnergy(shock.energyJoules),
        formatOffset(shock.tMs),
      ])
    : t("session.noneYet");
  return (
    <EventTile
      icon="flash"
      tone="warning"
      label={t("session.shock")}
      cornerText={shock && `${shock.isSynchronized ? "Sync " : ""}×${shock.sameKindCount}`}
      onPress={() => navigation.navigate("ShockPicker", {})}
    >
      <AppText variant="caption" tone="neutral">
        {caption}
      </AppText>
    </EventTile>
  );
}
