import type { assessmentSteps as source } from "../en/assessmentSteps";
import type { Translation } from "../translation";

export const assessmentSteps: Translation<typeof source> = {
  assessResponse: { title: "病人有反應嗎？" },
  assessPulse: { title: "有呼吸與脈搏嗎？", body: "檢查不超過 10 秒。瀕死式呼吸不是正常呼吸。" },
  assessRhythm: { title: "是可電擊心律嗎？", warning: "立即開始 CPR，並接上去顫器。" },
  assessRate: { title: "心跳速率是多少？", body: "接上監視器並做 12 導程心電圖。" },
  foundShockable: { title: "心跳停止：可電擊心律", body: "儘快電擊。去顫器充電時持續按壓。" },
  foundNonShockable: {
    title: "心跳停止：不可電擊心律",
    body: "持續 CPR，並儘早給予 Epinephrine。",
  },
  foundRespiratoryArrest: {
    title: "每 6 秒給氣一次",
    body: "懷疑鴉片類藥物過量時加給 Naloxone。",
    question: "每 2 分鐘重新檢查",
  },
  foundBradycardia: {
    title: "有脈搏的心搏過緩",
    body: "心律本身通常在低於 50/min 時造成症狀。",
  },
  foundNormalRate: {
    title: "心跳速率正常",
    body: "持續監測、判讀 12 導程心電圖，並尋找其他原因。",
  },
  foundTachycardia: {
    title: "有脈搏的心搏過速",
    body: "心律本身通常在 150/min 以上時造成症狀。",
  },
};
