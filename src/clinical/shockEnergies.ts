/** First-shock energies for synchronized cardioversion (AHA 2025). */
export const CARDIOVERSION_JOULES = {
  atrialFibrillation: 200,
  atrialFlutter: 200,
  svt: 100,
  monomorphicVt: 100,
};
