import type { causes as source } from "../en/causes";
import type { Translation } from "../translation";

export const causes: Translation<typeof source> = {
  hypovolemia: {
    name: "低血容",
    clue: "出血、外傷、敗血症；下腔靜脈塌陷",
    treatment: ["給予輸液或輸血，並止血。"],
  },
  hypoxia: {
    name: "低血氧",
    clue: "先前 SpO₂ 偏低；呼吸道阻塞",
    treatment: ["暢通呼吸道並以氧氣通氣。"],
  },
  acidosis: {
    name: "酸中毒",
    clue: "腎衰竭、酮酸中毒；pH 偏低",
    treatment: ["給予適當通氣。不常規使用 Sodium bicarbonate。"],
  },
  potassium: {
    name: "高血鉀／低血鉀",
    clue: "高：洗腎、壓砸傷、T 波高尖。低：利尿劑、嘔吐、U 波",
    treatment: [
      "高血鉀（ERC）：Calcium chloride {{firstDose.calciumChlorideArrest}} 或 Calcium gluconate {{firstDose.calciumGluconateArrest}}，沖管後給 Sodium bicarbonate {{firstDose.bicarbonateArrest}}；另給 Insulin 加葡萄糖。AHA 認為這些在心跳停止時的效益尚未證實。",
      "心跳停止期間不使用吸入型 Salbutamol。",
      "低血鉀：依所屬單位規範補充鉀與鎂。",
    ],
  },
  hypothermia: {
    name: "低體溫",
    clue: "暴露於寒冷環境；核心體溫偏低",
    treatment: [
      "回溫，可行時使用 ECMO。",
      "低於 30 °C：可考慮電擊一次，之後暫緩電擊與 Epinephrine，直到回溫至 30 °C。",
    ],
  },
  tensionPneumothorax: {
    name: "張力性氣胸",
    clue: "單側無呼吸音；胸部起伏不對稱",
    treatment: ["針刺減壓後放置胸管。"],
  },
  tamponade: {
    name: "心包填塞",
    clue: "頸靜脈怒張；超音波可見積液",
    treatment: ["以心包穿刺或開胸引流。"],
  },
  toxins: {
    name: "中毒",
    clue: "病史、瞳孔、中毒症候群",
    treatment: [
      "鴉片類：在不影響 CPR 的前提下給予 Naloxone。",
      "三環抗憂鬱劑：Sodium bicarbonate。",
      "局部麻醉劑：20% 脂肪乳劑 {{firstDose.lipidArrest}}，超過 70 kg 者給 {{dose.lipidFixedBolus}}。",
    ],
  },
  pulmonaryEmbolism: {
    name: "肺栓塞",
    clue: "深層靜脈栓塞、突發呼吸困難；右心室擴大",
    treatment: [
      "確診：血栓溶解劑或取栓。疑似：考慮血栓溶解劑。",
      "AHA 未列劑量；慣用 Alteplase {{firstDose.alteplaseArrest}} 靜脈推注。",
      "ERC：給藥後考慮持續 CPR 60–90 分鐘。",
    ],
  },
  coronaryThrombosis: {
    name: "冠狀動脈血栓",
    clue: "胸痛；心電圖有缺血變化",
    treatment: ["ROSC 後安排緊急心導管檢查。"],
  },
};
