import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../src/store/hooks";
import { Banner } from "../ui/Banner";

export function VoiceWarning(): ReactElement | null {
  const { t } = useTranslation();
  const hasVoice = useAppSelector((state) => state.device.hasVoice);

  return hasVoice ? null : (
    <Banner
      tone="warning"
      icon="volume-mute-outline"
      {...t("settings.noVoice", { returnObjects: true })}
    />
  );
}
