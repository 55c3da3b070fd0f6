import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppSelector } from "../../src/store/hooks";
import { selectIsTraining } from "../../src/store/selectors/megacodeSelectors";
import { selectProtocolPosition } from "../../src/store/selectors/protocolSelectors";
import { useAppearance } from "../../src/ui/appearance";
import { Button } from "../ui/Button";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { MuteButton } from "./MuteButton";
import { SessionTitle } from "./SessionTitle";

export function SessionHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTraining = useAppSelector(selectIsTraining);
  // The narrowest phones reach the protocols through the action row and the tab.
  const hasProtocolButton = useAppearance().windowScale >= 1 && !isTraining;
  const hasProtocolPosition = useAppSelector((state) => selectProtocolPosition(state) !== null);

  function openProtocols(): void {
    if (hasProtocolPosition) navigation.navigate("Protocol", {});
    else navigation.navigate("Tabs", { screen: "Protocols" }, { pop: true });
  }

  return (
    <FontScaleLimit maxScale={1}>
      <Row style={styles.header}>
        <IconButton icon="chevron-down" label={t("session.minimize")} onPress={navigation.goBack} />
        <SessionTitle />
        {hasProtocolButton && (
          <IconButton
            icon="git-network-outline"
            label={t("common.tabs.protocols")}
            onPress={openProtocols}
          />
        )}
        <MuteButton />
        <Button
          label={t("session.end")}
          tone="danger"
          variant="outlined"
          size="small"
          onPress={() => navigation.navigate(isTraining ? "EndTraining" : "EndSession")}
        />
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({ header: { gap: 6 } });
