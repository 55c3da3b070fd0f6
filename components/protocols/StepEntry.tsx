import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeEvent } from "../../src/format/describeEvent";
import type { EventData } from "../../src/record/eventData";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectLoggedOffsetMs } from "../../src/store/selectors/protocolSelectors";
import { logStepEntry } from "../../src/store/thunks/protocolThunks";
import { formatOffset } from "../../src/time/formatTime";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { Banner } from "../ui/Banner";
import { Row } from "../ui/Stack";
import { StepLogButton } from "./StepLogButton";

interface Props {
  position: ProtocolPosition;
  data: EventData;
  label: string;
}

/** Logs `data` from a step. Once it is on record in this phase, it shows when, and can repeat it. */
export function StepEntry({ position, data, label }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const loggedOffsetMs = useAppSelector((state) => selectLoggedOffsetMs(state, data));
  const logData = (): unknown => dispatch(logStepEntry(position, data));

  if (loggedOffsetMs === null) {
    return (
      <StepLogButton
        position={position}
        label={label}
        icon="create-outline"
        variant="tinted"
        onLog={logData}
      />
    );
  }
  return (
    <Row wraps>
      <Banner
        tone="success"
        icon="checkmark-circle"
        title={t("protocols.loggedAt", { offset: formatOffset(loggedOffsetMs) })}
        message={data.type === "assessment" ? undefined : describeEvent(data, t)}
        style={styles.banner}
      />
      {data.type === "procedure" && (
        <StepLogButton
          position={position}
          label={t("protocols.logAgain")}
          aria-label={`${t("protocols.logAgain")}, ${describeEvent(data, t)}`}
          variant="tinted"
          onLog={logData}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexBasis: 170,
    flexGrow: 1,
    minHeight: TARGET_SIZES.gloved,
    paddingVertical: SPACING.xs,
  },
});
