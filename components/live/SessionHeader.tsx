import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../src/store/hooks";
import { selectIsTraining } from "../../src/store/selectors/megacodeSelectors";
import { selectProtocolPosition } from "../../src/store/selectors/protocolSelectors";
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
  const hasProtocolPosition = useAppSelector((state) => selectProtocolPosition(state) !== null);

  function openProtocols(): void {
    if (hasProtocolPosition) navigation.navigate("Protocol", {});
    else navigation.navigate("Tabs", { screen: "Protocols" }, { pop: true });
  }

  return (
    <FontScaleLimit maxScale={1}>
      <Row gap="xs">
        <IconButton icon="chevron-down" label={t("session.minimize")} onPress={navigation.goBack} />
        <SessionTitle />
        {!isTraining && (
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
