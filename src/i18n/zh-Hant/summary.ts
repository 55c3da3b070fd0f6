import type { summary as source } from "../en/summary";
import type { Translation } from "../translation";

export const summary: Translation<typeof source> = {
  title: "目前進度",
  subtitle: "交班時可直接唸出",
  share: "以文字分享",
  asOf: "急救進行中，摘要時間 {{timestamp}}",
  inArrest: "心跳停止",
  pulse: "脈搏",
  recordedAt: "有脈搏，記錄於 {{time}}",
  durationSince: "{{duration}}，自 {{time}} 起",
  sinceBefore: "{{time}} 之前即已開始",
  endedAfter: "{{time}}，歷時 {{duration}}",
  durationUnknown: "不明",
  rhythmThroughout: "持續為 {{rhythm}}",
  shocks: "{{shockCount}} 次 · 上次 {{energy}}，{{age}}",
  energyUnknown: "能量不明",
  timeUnknown: "時間不明",
  noAdvancedAirway: "無進階呼吸道",
  access: "給藥途徑",
  notRecorded: "未記錄",
  causes: {
    suspected: "疑似病因",
    treated: "已治療病因",
    excluded: "已排除病因",
    considered: "已考慮病因",
  },
};
