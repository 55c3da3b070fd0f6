import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../src/services/ServicesContext";
import { MAX_RATE_BPM, MIN_RATE_BPM } from "../../src/session/compressionRate";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { settingsChanged } from "../../src/store/slices/settingsSlice";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { ItemLayout } from "../ui/ItemLayout";
import { Row } from "../ui/Stack";

export function RateStepper(): ReactElement {
  const { t } = useTranslation();
  const { accessibility } = useServices();
  const dispatch = useAppDispatch();
  const rateBpm = useAppSelector((state) => state.settings.metronomeRate);

  function setRate(metronomeRate: number): void {
    dispatch(settingsChanged({ metronomeRate }));
    accessibility.announceText(String(metronomeRate));
  }

  const stepper = (
    <Row>
      <IconButton
        isUnguarded
        icon="remove"
        label={t("settings.slower")}
        disabled={rateBpm <= MIN_RATE_BPM}
        onPress={() => setRate(rateBpm - 1)}
      />
      <AppText variant="title" isTabular>
        {rateBpm}
      </AppText>
      <IconButton
        isUnguarded
        icon="add"
        label={t("settings.faster")}
        disabled={rateBpm >= MAX_RATE_BPM}
        onPress={() => setRate(rateBpm + 1)}
      />
    </Row>
  );
  return (
    <ItemLayout
      icon="speedometer-outline"
      title={t("settings.rate")}
      subtitle={t("settings.rateRange", { min: MIN_RATE_BPM, max: MAX_RATE_BPM })}
      accessory={stepper}
    />
  );
}
