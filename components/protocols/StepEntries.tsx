import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getGivenDrugName } from "../../src/format/describeDose";
import { describeEvent } from "../../src/format/describeEvent";
import { isReadingOnly } from "../../src/protocols/currentStep";
import type { FormId } from "../../src/protocols/protocolNode";
import { getNode } from "../../src/protocols/protocols";
import { type EventData, isDose } from "../../src/record/eventData";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import {
  selectLoggedOffsetMs,
  selectProtocolPatient,
} from "../../src/store/selectors/protocolSelectors";
import { logStepEntry } from "../../src/store/thunks/protocolThunks";
import { formatOffset } from "../../src/time/formatTime";
import { OptionRow } from "../entry/OptionRow";
import { getAmountParams } from "../entry/useLogNextDose";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { ListCard } from "../ui/ListCard";
import { Row } from "../ui/Stack";
import { StepLogButton } from "./StepLogButton";

const FORM_ROUTES = {
  vitals: "Vitals",
  pacing: "Pacing",
  fluid: "Fluid",
  airway: "Airway",
  etco2: "Etco2",
  drug: "DrugPicker",
} as const;

interface Props {
  position: ProtocolPosition;
}

/** What a step orders besides listed drugs and shocks, each with its own button. */
export function StepEntries({ position }: Props): ReactElement | null {
  const patient = useAppSelector(selectProtocolPatient);
  const { entries, formIds } = getNode(position.nodeId);
  if (patient && isReadingOnly(patient, position)) return null;

  return (
    <ListCard>
      {entries?.map((data, index) => (
        <FactEntry key={index} position={position} data={data} />
      ))}
      {formIds?.map((formId) => (
        <FormEntry key={formId} position={position} formId={formId} />
      ))}
    </ListCard>
  );
}

/** Once `data` is on record in this phase, the row shows when. A procedure or dose can be repeated. */
function FactEntry({ position, data }: Props & { data: EventData }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const loggedOffsetMs = useAppSelector((state) => selectLoggedOffsetMs(state, data));
  const isLogged = loggedOffsetMs !== null;
  const name = isDose(data) ? getGivenDrugName(data.payload) : describeEvent(data, t);
  const label = t(isLogged ? "protocols.logAgain" : "common.log");

  function logData(): void {
    const eventId = dispatch(logStepEntry(position, data));
    const amountParams = eventId !== null && getAmountParams({ eventId, data });
    if (amountParams) navigation.navigate("Amount", amountParams);
  }

  const button = (!isLogged || data.type === "procedure" || isDose(data)) && (
    <StepLogButton
      position={position}
      label={label}
      aria-label={`${label}, ${name}`}
      variant={isLogged ? "outlined" : "tinted"}
      onLog={logData}
    />
  );

  return (
    <OptionRow buttons={button}>
      <AppText variant="label">{name}</AppText>
      {isLogged && (
        <Row>
          <Badge
            tone="success"
            icon="checkmark"
            label={t("protocols.loggedAt", { offset: formatOffset(loggedOffsetMs) })}
          />
        </Row>
      )}
    </OptionRow>
  );
}

function FormEntry({ position, formId }: Props & { formId: FormId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = t(`protocols.forms.${formId}`);

  function openForm(): void {
    if (formId === "causes") navigation.navigate("Causes", { listId: "causes" });
    else navigation.navigate(FORM_ROUTES[formId], {});
  }

  return (
    <OptionRow
      buttons={
        <StepLogButton
          position={position}
          label={t("protocols.enter")}
          aria-label={`${t("protocols.enter")}, ${name}`}
          variant="tinted"
          onLog={openForm}
        />
      }
    >
      <AppText variant="label">{name}</AppText>
    </OptionRow>
  );
}
