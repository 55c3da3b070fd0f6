import { CARDIOVERSION_JOULES } from "../clinical/shockEnergies";
import { formatDoseOrder } from "../drugs/doseAmounts";
import { DOSE_FIGURES } from "../drugs/doseFigures";
import type { Regimen } from "../drugs/regimen";
import { getRegimen, REGIMEN_IDS } from "../drugs/regimens";
import { MAX_EVENT_COUNT } from "../input/limits";

/** Any string can interpolate these, so each figure is written once for all languages. */
export const SHARED_FIGURES = {
  dose: DOSE_FIGURES,
  firstDose: mapRegimens(({ doses }) => formatDoseOrder(doses[0])),
  laterDose: mapRegimens(({ doses }) => doses[1] && formatDoseOrder(doses[1])),
  infusion: mapRegimens(({ maintenance }) => maintenance && formatDoseOrder(maintenance)),
  maximum: mapRegimens(({ maxTotal }) => maxTotal),
  joules: CARDIOVERSION_JOULES,
  maxEventCount: MAX_EVENT_COUNT,
};

function mapRegimens(getFigure: (regimen: Regimen) => string | undefined): object {
  return Object.fromEntries(
    REGIMEN_IDS.map((regimenId) => [regimenId, getFigure(getRegimen(regimenId))]),
  );
}
