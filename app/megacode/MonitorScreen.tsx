import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shallowEqual } from "react-redux";
import { useLiveLayout } from "../../components/live/useLiveLayout";
import { useStage } from "../../components/megacode/useStage";
import { MonitorFigures } from "../../components/monitor/MonitorFigures";
import { MonitorPanel } from "../../components/monitor/MonitorPanel";
import { Button } from "../../components/ui/Button";
import { DarkAppearance } from "../../components/ui/DarkAppearance";
import { FontScaleLimit } from "../../components/ui/FontScaleLimit";
import { IconButton } from "../../components/ui/IconButton";
import { Row } from "../../components/ui/Stack";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectExaminedMonitor } from "../../src/store/selectors/megacodeSelectors";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { setCprOn } from "../../src/store/thunks/eventThunks";
import { enterStage } from "../../src/store/thunks/megacodeThunks";
import { MONITOR_COLORS } from "../../src/ui/themes";
import { SPACING } from "../../src/ui/tokens";
import type { RouteProps } from "../navigation/routes";

/** The screen that is turned to the student. Nothing on it names the rhythm or the next action. */
export function MonitorScreen({ navigation }: RouteProps<"Monitor">): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { contentScale } = useLiveLayout();
  const state = useAppSelector(selectExaminedMonitor, shallowEqual);
  if (!state) return null;

  return (
    <DarkAppearance>
      <FontScaleLimit minScale={contentScale} maxScale={contentScale}>
        <View style={[styles.screen, { paddingBottom: insets.bottom, paddingTop: insets.top }]}>
          <MonitorPanel
            signal={state}
            heading={
              <IconButton icon="close" label={t("monitor.close")} onPress={navigation.goBack} />
            }
            style={styles.panel}
          >
            <MonitorFigures state={state} isLarge />
            <MonitorControls />
          </MonitorPanel>
        </View>
      </FontScaleLimit>
    </DarkAppearance>
  );
}

function MonitorControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isCprOn } = useAppSelector(selectPatient);
  const { stageIndex, nextStageId } = useStage();
  const button = {
    tone: "neutral",
    variant: "outlined",
    size: "medium",
    style: styles.button,
  } as const;

  return (
    <Row gap="xs" align="stretch">
      <Button
        {...button}
        label={t(isCprOn ? "monitor.pause" : "review.chart.cpr")}
        onPress={() => dispatch(setCprOn(!isCprOn))}
      />
      <Button
        {...button}
        label={t("session.shock")}
        onPress={() => navigation.navigate("ShockPicker", { isSynchronized: false })}
      />
      <Button
        {...button}
        label={t("session.pacing")}
        onPress={() => navigation.navigate("Pacing", {})}
      />
      <Button
        {...button}
        label={t("common.next")}
        disabled={!nextStageId}
        onPress={() => dispatch(enterStage(stageIndex + 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: MONITOR_COLORS.screen, flex: 1 },
  panel: { borderWidth: 0, flex: 1, gap: SPACING.md, paddingVertical: SPACING.md },
  button: { flex: 1, paddingHorizontal: 2 },
});
