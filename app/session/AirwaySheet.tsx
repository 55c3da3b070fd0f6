import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { useChangeAirwayMode } from "../../components/session/useChangeAirwayMode";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { CheckItem } from "../../components/ui/CheckItem";
import { ChoiceChips } from "../../components/ui/ChoiceChips";
import { Grid } from "../../components/ui/Grid";
import { ListCard } from "../../components/ui/ListCard";
import { SectionLabel } from "../../components/ui/SectionLabel";
import type { EventData, PayloadOf } from "../../src/record/eventData";
import { AIRWAY_PLACED } from "../../src/record/eventFactories";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { logEvents } from "../../src/store/thunks/eventThunks";
import type { RouteProps } from "../navigation/routes";

/** Tube sizes are inner diameters in mm. */
const DEVICE_SIZES = { trachealTube: [6, 6.5, 7, 7.5, 8, 8.5], supraglottic: [3, 4, 5] };
const DEVICES = ["trachealTube", "supraglottic"] as const;
const NO_DETAILS: PayloadOf<"airway_details"> = { device: null, size: null, isConfirmed: false };

/** Logs an advanced airway, and its device, size and confirmation, each of which is optional. */
export function AirwaySheet({ route }: RouteProps<"Airway">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const changeAirwayMode = useChangeAirwayMode();
  const { submitChoice, editedEvent } = useSheetEntry(route.params);
  const [airway] = useState(useAppSelector(selectPatient).airway);
  const initialDetails =
    editedEvent?.type === "airway_details" ? editedEvent.payload : (airway ?? NO_DETAILS);
  const [details, setDetails] = useState(initialDetails);
  const { device, size, isConfirmed } = details;
  const isPlaced = airway !== null || editedEvent !== undefined;
  const detailsData: EventData = { type: "airway_details", payload: details };

  function logPlacement(): void {
    const { target } = route.params;
    const facts = details === NO_DETAILS ? [AIRWAY_PLACED] : [AIRWAY_PLACED, detailsData];
    closeSheet(() => dispatch(logEvents(facts, target?.kind === "past" ? target.time : undefined)));
  }

  const footer = isPlaced ? (
    <Grid columnCount={2}>
      {!route.params.target && (
        <Button
          label={t("sheets.airway.remove")}
          tone="neutral"
          variant="outlined"
          onPress={() => closeSheet(() => changeAirwayMode("standard"))}
        />
      )}
      <Button
        label={t("common.save")}
        style={{ flexGrow: 1 }}
        disabled={details === initialDetails}
        onPress={() => submitChoice(detailsData)}
      />
    </Grid>
  ) : (
    <Button label={t("sheets.airway.logPlaced")} onPress={logPlacement} />
  );

  return (
    <BottomSheet
      title={t("events.airwayDevices.unnamed")}
      subtitle={t("sheets.airway.subtitle")}
      footer={footer}
    >
      <ChoiceChips
        options={DEVICES.map((value) => ({ value, label: t(`events.airwayDevices.${value}`) }))}
        value={device}
        onChange={(choice) => setDetails({ ...details, device: choice, size: null })}
      />
      <SectionLabel>{t("sheets.airway.size")}</SectionLabel>
      <ChoiceChips
        groupName={t("sheets.airway.size")}
        options={DEVICE_SIZES[device ?? "trachealTube"].map((value) => ({
          value,
          label: String(value),
        }))}
        value={size}
        onChange={(choice) =>
          setDetails({ ...details, device: device ?? "trachealTube", size: choice })
        }
      />
      <ListCard>
        <CheckItem
          title={t("sheets.airway.confirmed")}
          subtitle={t("sheets.airway.confirmedHint")}
          isChecked={isConfirmed}
          onPress={() => setDetails({ ...details, isConfirmed: !isConfirmed })}
        />
      </ListCard>
    </BottomSheet>
  );
}
