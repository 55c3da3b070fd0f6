import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { LanguageChoice } from "../../components/settings/LanguageChoice";
import { RateStepper } from "../../components/settings/RateStepper";
import { useSoundCheck } from "../../components/settings/useSoundCheck";
import { VoiceWarning } from "../../components/settings/VoiceWarning";
import { Banner } from "../../components/ui/Banner";
import type { IconName } from "../../components/ui/Icon";
import { ItemLayout } from "../../components/ui/ItemLayout";
import { LargeTitle } from "../../components/ui/LargeTitle";
import { ListCard } from "../../components/ui/ListCard";
import { MenuItem } from "../../components/ui/MenuItem";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { SwitchItem } from "../../components/ui/SwitchItem";
import { Touchable } from "../../components/ui/Touchable";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { settingsChanged } from "../../src/store/slices/settingsSlice";
import { enableNotifications } from "../../src/store/thunks/permissionThunks";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const playSoundCheck = useSoundCheck();
  const hasNotificationPermission = useAppSelector(
    (state) => state.device.hasNotificationPermission,
  );

  return (
    <ScreenLayout header={<LargeTitle>{t("common.tabs.settings")}</LargeTitle>}>
      <LanguageChoice />
      <SectionLabel>{t("settings.duringSession")}</SectionLabel>
      <ListCard>
        <SettingSwitch
          name="metronomeOn"
          icon="musical-note-outline"
          title={t("settings.metronome")}
        />
        <RateStepper />
        <SettingSwitch
          name="voiceOn"
          icon="chatbubble-ellipses-outline"
          title={t("settings.voice")}
        />
        <SettingSwitch
          name="reminderSoundOn"
          icon="notifications-outline"
          title={t("settings.reminderSound")}
        />
        <SettingSwitch name="keepAwake" icon="sunny-outline" title={t("settings.keepAwake")} />
        <Touchable onPress={playSoundCheck}>
          <ItemLayout icon="volume-high-outline" title={t("onboarding.quickStart.soundCheck")} />
        </Touchable>
      </ListCard>
      {!hasNotificationPermission && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title={t("settings.notificationsOff.title")}
          message={t("settings.notificationsOff.message")}
          onPress={() => dispatch(enableNotifications())}
        />
      )}
      <VoiceWarning />

      <SectionLabel>{t("settings.about")}</SectionLabel>
      <ListCard>
        <MenuItem
          icon="compass-outline"
          title={t("onboarding.quickStart.name")}
          onPress={() => navigation.navigate("QuickStart")}
        />
        <MenuItem
          icon="library-outline"
          title={t("protocols.references.title")}
          onPress={() => navigation.navigate("References", {})}
        />
        <MenuItem
          icon="shield-checkmark-outline"
          title={t("onboarding.disclaimer.name")}
          onPress={() => navigation.navigate("Disclaimer")}
        />
        <MenuItem
          icon="lock-closed-outline"
          title={t("settings.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </ListCard>
    </ScreenLayout>
  );
}

interface SettingSwitchProps {
  name: "metronomeOn" | "voiceOn" | "reminderSoundOn" | "keepAwake";
  icon: IconName;
  title: string;
}

function SettingSwitch({ name, ...layout }: SettingSwitchProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => state.settings[name]);
  return (
    <SwitchItem
      {...layout}
      isOn={isOn}
      onChange={(value) => dispatch(settingsChanged({ [name]: value }))}
    />
  );
}
