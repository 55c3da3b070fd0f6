import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatClockMinute } from "../../src/format/formatSessionTime";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPosition } from "../../src/store/selectors/protocolSelectors";
import { StageStrip } from "../megacode/StageStrip";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Stack";
import { useAnnouncement } from "../ui/useAnnouncement";
import { MuteButton } from "./MuteButton";

export function SessionHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useAppSelector((state) => state.activeRecord?.session);
  const protocolPosition = useAppSelector(selectProtocolPosition);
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
        <IconButton
          icon="chevron-down"
          label={t("session.minimize")}
          guardMs={LOG_GUARD_MS}
          onPress={navigation.goBack}
        />
        {session?.kind === "megacode" && <StageStrip faultText={faultText} />}
        {session?.kind === "live" && (
          <>
            <Column grows>
              <AppText variant="label" weight="heavy" role="heading">
                {t("session.title")}
              </AppText>
              <AppText
                variant="caption"
                weight={faultText ? "bold" : "medium"}
                tone={faultText ? "danger" : "neutral"}
              >
                {faultText ?? t("session.startedAt", { time: formatClockMinute(session) })}
              </AppText>
            </Column>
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
          guardMs={LOG_GUARD_MS}
          onPress={() => navigation.navigate("EndSession", { endTime: "now" })}
        />
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({ header: { gap: 6 } });
