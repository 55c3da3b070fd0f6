import type { circumstances as source } from "../en/circumstances";
import type { Translation } from "../translation";

export const circumstances: Translation<typeof source> = {
  deepHypothermia: {
    name: "核心體溫低於 30 °C",
    clue: "暫緩 Epinephrine 與後續電擊",
    treatment: [
      "回溫，可行時使用 ECMO。",
      "AHA 建議電擊一次，之後暫緩電擊與 Epinephrine，直到回溫至 30 °C。",
      "ERC：最多電擊 3 次；30–35 °C 時每 6–10 分鐘給一次 Epinephrine。",
    ],
  },
  cardiacSurgery: {
    name: "心臟手術後心跳停止",
    clue: "術後 10 天內。暫緩 Epinephrine",
    treatment: [
      "連續電擊三次，或經導線啟動節律器。按壓最多延後 1 分鐘。",
      "5 分鐘內再次開胸。",
      "未經專科醫師指示，不給 Epinephrine。",
    ],
  },
  localAnestheticToxicity: {
    name: "局部麻醉劑中毒",
    clue: "需要脂肪乳劑。暫緩常規劑量的 Epinephrine",
    treatment: [
      "20% 脂肪乳劑：{{firstDose.lipidArrest}}，之後 {{infusion.lipidArrest}}，最多 {{maximum.lipidArrest}}。",
      "超過 70 kg：20% 脂肪乳劑 {{dose.lipidFixedBolus}}，之後以 15–20 分鐘給予 {{dose.lipidFixedInfusion}}。",
      "Epinephrine 每劑須低於 {{dose.epinephrineToxicityLimit}}。",
      "不給 Lidocaine、乙型阻斷劑或鈣離子通道阻斷劑。",
    ],
  },
  pregnancy: {
    name: "懷孕",
    clue: "子宮達肚臍以上",
    treatment: [
      "用手將子宮推向左側。",
      "未 ROSC 時，於 5 分鐘內就地娩出胎兒。",
      "電擊與用藥照常。",
    ],
  },
};
