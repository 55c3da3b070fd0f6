import { createDoseRange, type DoseOrder, getRecordedUnit, removeFloatError } from "./doseAmounts";
import { getRegimen, type RegimenId } from "./regimens";

const TABLE_WEIGHTS_KG = [50, 60, 70, 80, 100];
const MICROGRAMS_PER_MILLIGRAM = 1000;

interface WeightColumn {
  weightKg: number;
  dose: DoseOrder;
}

/** Returns `order` at five fixed weights, or no columns if it is not a bolus by weight. */
export function getWeightTable(regimenId: RegimenId, order: DoseOrder): WeightColumn[] {
  if (getRecordedUnit(order) === order.unit) return [];

  const { fixedDose } = getRegimen(regimenId);
  return TABLE_WEIGHTS_KG.map((weightKg) => ({
    weightKg,
    dose: fixedDose && weightKg > fixedDose.overKg ? fixedDose.dose : scaleOrder(order, weightKg),
  }));
}

/** Returns the doses that `order` comes to across the table's weights. Any other order is unchanged. */
export function getRangeOverWeights(order: DoseOrder): DoseOrder {
  if (getRecordedUnit(order) === order.unit) return order;
  return {
    ...scaleOrder(order, Math.max(...TABLE_WEIGHTS_KG)),
    min: scaleOrder(order, Math.min(...TABLE_WEIGHTS_KG)).min,
  };
}

function scaleOrder(order: DoseOrder, weightKg: number): DoseOrder {
  const unit = getRecordedUnit(order);
  const factor = unit === "mcg" ? weightKg / MICROGRAMS_PER_MILLIGRAM : weightKg;
  return createDoseRange(
    removeFloatError(order.min * factor),
    removeFloatError(order.max * factor),
    unit === "mcg" ? "mg" : unit,
  );
}
