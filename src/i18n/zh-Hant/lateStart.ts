import type { lateStart as source } from "../en/lateStart";
import type { Translation } from "../translation";

export const lateStart: Translation<typeof source> = {
  title: "開始記錄之前",
  subtitle: "{{time}} 開始記錄",
  arrestRecognized: "發現心跳停止",
  setsClock: "經過時間由此起算",
  earlierBy: "提早 {{duration}}",
  alreadyDone: "已執行的處置",
  timeUnknown: "時間不明",
  notKnown: "更早，但時間不明",
  earlier: "提早一分鐘，{{subject}}",
  later: "延後一分鐘，{{subject}}",
  empty: { title: "尚未補記任何處置", message: "在此補記的電擊與給藥都會計入提示" },
};
