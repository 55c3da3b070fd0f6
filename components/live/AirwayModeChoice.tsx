import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AIRWAY_MODES } from "../../src/record/eventData";
import { useAppSelector } from "../../src/store/hooks";
import { selectAirwayMode } from "../../src/store/selectors/sessionSelectors";
import { useChangeAirwayMode } from "../session/useChangeAirwayMode";
import { SegmentedChoice } from "../ui/SegmentedChoice";

export function AirwayModeChoice(): ReactElement {
  const { t } = useTranslation();
  const airwayMode = useAppSelector(selectAirwayMode);
  const changeAirwayMode = useChangeAirwayMode();
  const options = AIRWAY_MODES.map((mode) => ({
    value: mode,
    label: t(`session.airwayModes.${mode}`),
  }));
  return (
    <SegmentedChoice
      testID="airway-mode"
      options={options}
      value={airwayMode}
      onChange={changeAirwayMode}
    />
  );
}
