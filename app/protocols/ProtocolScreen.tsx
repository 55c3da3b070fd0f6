import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { PathChips } from "../../components/protocols/PathChips";
import { StepView } from "../../components/protocols/StepView";
import { Button } from "../../components/ui/Button";
import { IconButton } from "../../components/ui/IconButton";
import { Row } from "../../components/ui/Stack";
import { TitleBar } from "../../components/ui/TitleBar";
import { useAndroidBack } from "../../components/ui/useAndroidBack";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { rewindPosition } from "../../src/protocols/protocolPosition";
import { getNode, PROTOCOLS } from "../../src/protocols/protocols";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectHasOpenSession } from "../../src/store/selectors/sessionSelectors";
import { protocolStepViewed } from "../../src/store/slices/liveSlice";
import type { RouteProps } from "../navigation/routes";

/** Shows one step. The route's params are the position, so every move is a `setParams`. */
export function ProtocolScreen({ navigation, route }: RouteProps<"Protocol">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const hasOpenSession = useAppSelector(selectHasOpenSession);
  const position = route.params;
  const { nodeId, path } = position;
  const { protocolId } = getNode(nodeId);

  const returnOneStep = useCallback(() => {
    if (position.path.length === 0) navigation.goBack();
    else navigation.setParams(rewindPosition(position, -1));
  }, [navigation, position]);
  useAndroidBack(isFocused ? returnOneStep : null);

  useEffect(() => {
    if (hasOpenSession) dispatch(protocolStepViewed(position));
  }, [dispatch, hasOpenSession, position]);

  useAnnouncement(t(`steps.${nodeId}.title`));

  const header = (
    <TitleBar
      overline={t("protocols.overline")}
      title={t(`protocols.names.${protocolId}`)}
      leading={<IconButton icon="close" label={t("protocols.leave")} onPress={navigation.goBack} />}
      trailing={
        <IconButton
          icon="map-outline"
          label={t("protocols.overview")}
          onPress={() => navigation.navigate("ProtocolOverview", position)}
        />
      }
    />
  );
  const footer = (
    <Row align="stretch">
      <Button
        label={t("protocols.previousStep")}
        tone="neutral"
        variant="outlined"
        style={styles.back}
        onPress={returnOneStep}
      />
      {PROTOCOLS[protocolId].deteriorations.length > 0 && (
        <Button
          label={t("protocols.gettingWorse")}
          icon="warning-outline"
          tone="danger"
          variant="tinted"
          guardMs={LOG_GUARD_MS}
          style={styles.gettingWorse}
          onPress={() => navigation.navigate("Deterioration", position)}
        />
      )}
    </Row>
  );

  return (
    <ScreenLayout header={header} footer={footer} scrollResetKey={`${path.length}:${nodeId}`}>
      {path.length > 0 && (
        <PathChips
          path={path}
          onSelect={(pathIndex) => navigation.setParams(rewindPosition(position, pathIndex))}
        />
      )}
      <StepView position={position} onMove={navigation.setParams} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  back: { flexGrow: 1 },
  gettingWorse: { flexGrow: 1.2, flexShrink: 1 },
});
