/** First-shock energies for synchronized cardioversion (AHA 2025). */
export const CARDIOVERSION_JOULES = {
  atrialFibrillation: 200,
  atrialFlutter: 200,
  svt: 100,
  monomorphicVt: 100,
};

export const ENERGY_PRESETS_JOULES = [100, 120, 150, 200, 300, 360];

export const FIRST_DEFIBRILLATION_JOULES = 200;

/** From the lowest biphasic setting to the monophasic shock (AHA 2025). */
export const DEFIBRILLATION_RANGE_JOULES = { min: 120, max: 360 };

/** An energy below these is more likely a typing error than a shock. */
export const MIN_PLAUSIBLE_JOULES = { synchronized: 50, unsynchronized: 100 };
