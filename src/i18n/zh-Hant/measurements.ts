import type { measurements as source } from "../en/measurements";
import type { Translation } from "../translation";

export const measurements: Translation<typeof source> = {
  vitals: "生命徵象",
  bloodPressure: "血壓",
  systolicMmHg: "收縮壓",
  diastolicMmHg: "舒張壓",
  heartRateBpm: "心跳",
  spo2Percent: "SpO₂",
  etco2MmHg: "EtCO₂",
  energyJoules: "能量",
  rateBpm: "速率",
  currentMa: "電流",
  amount: "劑量",
  volumeMl: "容量",
  ph: "pH",
  potassiumMmolL: "血鉀",
  glucose: "血糖",
  lactateMmolL: "乳酸",
};
