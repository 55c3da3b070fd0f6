export const measurements = {
  vitals: "Vital signs",
  bloodPressure: "BP",
  systolicMmHg: "Systolic",
  diastolicMmHg: "Diastolic",
  heartRateBpm: "Rate",
  spo2Percent: "SpO₂",
  etco2MmHg: "EtCO₂",
  energyJoules: "Energy",
  rateBpm: "Rate",
  currentMa: "Current",
  amount: "Amount",
};
