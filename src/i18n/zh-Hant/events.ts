import type { events as source } from "../en/events";
import type { Translation } from "../translation";

export const events: Translation<typeof source> = {
  cpr_start: "開始 CPR",
  cpr_stop: "CPR 暫停",
  rosc: "ROSC",
  rhythms: { vf: "VF", pvt: "無脈性 VT", pea: "PEA", asystole: "Asystole", organized: "有脈搏" },
  shortRhythms: { vf: "VF", pvt: "pVT", pea: "PEA", asystole: "Asystole", organized: "有脈搏" },
  defibrillation: "電擊",
  cardioversion: "同步整流",
  unknownEnergy: "{{shock}}（能量不明）",
  airway: { advanced: "已建立進階呼吸道", standard: "改回標準 30:2" },
  rateSample: "按壓頻率 {{rateBpm}}/min",
  presets: {
    ivAccess: "建立 IV",
    ioAccess: "建立 IO",
    pacingStarted: "開始 TCP",
    twelveLeadEcg: "12 導程心電圖",
  },
  causeConsidered: "已評估病因：{{cause}}",
  assessment: "病人評估：{{findings}}",
  reminderDismissed: "已略過 {{drug}} 提醒",
  rhythmCheckDismissed: "已略過分析心律提醒",
  withPulse: "當時有脈搏",
  enteredInError: "誤記",
  movedFrom: "原記錄於 {{offset}}",
};
