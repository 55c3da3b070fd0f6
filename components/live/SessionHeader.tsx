import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatClockMinute } from "../../src/format/formatSessionTime";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPosition } from "../../src/store/selectors/protocolSelectors";
import { selectIsIdle, selectOriginMs } from "../../src/store/selectors/sessionSelectors";
import { useTheme } from "../../src/ui/appearance";
import { TARGET_SIZES } from "../../src/ui/tokens";
import { StageStrip } from "../megacode/StageStrip";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";
import { MuteButton } from "./MuteButton";

export function SessionHeader(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const session = useAppSelector((state) => state.activeRecord?.session);
  const protocolPosition = useAppSelector(selectProtocolPosition);
  const originMs = useAppSelector(selectOriginMs);
  const isIdle = useAppSelector(selectIsIdle);
  const faultText = useAppSelector(({ device }) => {
    if (device.isAudioStopped) return t("session.audioStopped");
    return device.hasUnsavedChanges ? t("session.notSaved") : null;
  });

  useAnnouncement(faultText);

  function openProtocols(): void {
    if (protocolPosition) navigation.navigate("Protocol", {});
    else navigation.navigate("Tabs", { screen: "Protocols" }, { pop: true });
  }

  return (
    <FontScaleLimit maxScale={1}>
      <Row style={styles.header}>
        <IconButton icon="chevron-down" label={t("session.minimize")} onPress={navigation.goBack} />
        {session?.kind === "megacode" && <StageStrip faultText={faultText} />}
        {session?.kind === "live" && (
          <>
            <Touchable
              disabled={isIdle}
              style={styles.title}
              onPress={() => navigation.navigate("LateStart")}
            >
              <AppText variant="label" weight="heavy">
                {t("session.title")}
              </AppText>
              <Row gap="xs">
                <AppText variant="caption" weight="bold" tone={faultText ? "danger" : "primary"}>
                  {faultText ?? t("session.from", { time: formatClockMinute(session, originMs) })}
                </AppText>
                {!faultText && (
                  <Icon name="caret-down" color={theme.tones.primary.text} size={11} />
                )}
              </Row>
            </Touchable>
            <IconButton
              icon="git-network-outline"
              label={t("common.tabs.protocols")}
              onPress={openProtocols}
            />
          </>
        )}
        <MuteButton />
        <Button
          label={t("session.end")}
          tone="danger"
          variant="outlined"
          size="small"
          onPress={() => navigation.navigate("EndSession")}
        />
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
  title: { flex: 1, justifyContent: "center", minHeight: TARGET_SIZES.standard },
});
