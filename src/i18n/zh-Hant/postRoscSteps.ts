import type { postRoscSteps as source } from "../en/postRoscSteps";
import type { Translation } from "../translation";

export const postRoscSteps: Translation<typeof source> = {
  roscAirway: {
    title: "穩定呼吸道與呼吸",
    points: [
      "建立或確認呼吸道",
      "先給 100% 氧氣，SpO₂ 可靠後維持 90–98%",
      "PaCO₂ 35–45 mmHg（嚴重酸血症除外）；由每分鐘通氣約 10 次開始",
    ],
    details: [
      "PaO2 目標為 60–105 mmHg。",
      "膚色較深者，血氧機讀值可能偏高。",
      "ERC：SpO₂ 94–98%。",
    ],
    question: "MAP 是否至少 65 mmHg？",
  },
  roscVasopressor: {
    title: "提升血壓",
    body: "低血容時給予晶體溶液 {{dose.crystalloidBolus}}。",
    details: [
      "AHA 2025 未指定首選藥物，也未列劑量；此處為慣用劑量。",
      "ERC：Norepinephrine、Dobutamine 或兩者併用。",
    ],
    question: "目前的 MAP 是多少？",
  },
  roscEcg: {
    title: "做 12 導程心電圖",
    body: "並確認是否有：",
    points: ["ST 段持續上升", "心因性休克", "反覆心室心律不整，或持續心肌缺血"],
    question: "是否符合任一項？",
  },
  roscAngiography: {
    title: "立即安排心導管檢查",
    body: "不論病人清醒或昏迷都適用。",
    question: "病人能否遵從指令？",
  },
  roscCommands: { title: "病人能否遵從指令？" },
  roscTemperature: {
    title: "目標體溫管理",
    points: ["維持 32–37.5 °C 至少 36 小時", "儘快做腦波檢查，並治療癲癇發作"],
    doNotGive: ["預防性抗癲癇藥物", "到院前常規輸注冰冷輸液"],
    details: [
      "回溫速度不超過每小時 0.5 °C。",
      "停用鎮靜且恢復正常體溫至少 72 小時後，綜合多項檢查評估預後。",
      "ERC：維持 37.5 °C 以下 36–72 小時。",
    ],
  },
  roscCriticalCare: {
    title: "持續重症照護",
    points: [
      "血糖維持 70–180 mg/dL",
      "考慮頭部至骨盆電腦斷層與心臟超音波",
      "疑似心因性者，出院前做心導管檢查",
    ],
  },
};
