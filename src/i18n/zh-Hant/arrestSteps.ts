import type { arrestSteps as source } from "../en/arrestSteps";
import type { Translation } from "../translation";

export const arrestSteps: Translation<typeof source> = {
  arrestStart: {
    title: "開始 CPR",
    points: ["100–120/min、深度 5–6 cm、完全回彈", "30:2，以甦醒球給氧", "接上去顫器"],
    details: [
      "每口氣約 1 秒，見胸部起伏即可，避免過度通氣。",
      "每 2 分鐘換手，疲累時提早。",
      "胸外按壓分率至少 60%，最好超過 80%。",
    ],
  },
  arrestRhythm: {
    title: "是可電擊心律嗎？",
    details: ["呈一直線時，持續 CPR 並檢查導程與增益。細微的 VF 也要電擊。"],
  },
  arrestShockFirst: {
    title: "電擊後 CPR 2 分鐘",
    points: ["立即繼續按壓", "建立 IV，失敗時改用 IO"],
    details: [
      "之後的電擊使用相同或更高的能量。",
      "單相波：{{dose.monophasicEnergy}}。",
      "ERC：至少 {{dose.ercFirstShockEnergy}}。",
    ],
    question: "下一次分析心律時",
  },
  arrestShockSecond: {
    title: "電擊、CPR，再給 Epinephrine",
    details: [
      "每兩輪給一次 Epinephrine，即符合 3–5 分鐘的間隔。",
      "每次由周邊靜脈給藥後以 {{dose.salineFlush}} 沖管。",
      "ERC 在第 3 次電擊後才給首劑。",
    ],
    question: "下一次分析心律時",
  },
  arrestShockThird: {
    title: "電擊、CPR，再給抗心律不整藥物",
    body: "擇一使用：第 3 次電擊後給第 1 劑，第 5 次電擊後給減量的第 2 劑。",
    details: [
      "檢查電擊貼片、提高能量並尋找病因。",
      "改為前後貼法：效益尚未確立（AHA）；可考慮（ERC）。",
      "雙重連續電擊：效益尚未確立（AHA）；不常規使用（ERC）。",
      "ECPR 適用於特定病人，且須有設備與受過訓練的團隊。",
    ],
    question: "下一次分析心律時",
  },
  arrestEpinephrine: {
    title: "立即給 Epinephrine，CPR 2 分鐘",
    doNotGive: ["電擊或抗心律不整藥物"],
    details: [
      "優先使用 IV，失敗時改用 IO。每次由周邊靜脈給藥後以 {{dose.salineFlush}} 沖管。",
      "不常規使用：鈣劑、Sodium bicarbonate、Magnesium、Vasopressin、高劑量 Epinephrine 與節律器。",
    ],
    question: "下一次分析心律時",
  },
  arrestCauses: {
    title: "治療可逆病因",
    body: "尋找病因時持續 CPR。",
    question: "下一次分析心律時",
  },
  arrestContinue: {
    title: "持續 CPR 與 Epinephrine",
    body: "每一劑與上一劑間隔 3–5 分鐘。",
    doNotGive: ["電擊或抗心律不整藥物"],
    question: "下一次分析心律時",
  },
  arrestAirway: {
    title: "進階呼吸道與 EtCO₂",
    points: [
      "若會中斷按壓則延後建立",
      "建立後：持續按壓，每 6 秒給氣一次",
      "以二氧化碳波形確認位置",
    ],
    details: [
      "EtCO₂ 至少 10 mmHg，最好達 20 以上；偏低或下降時請改善 CPR。",
      "突然上升超過 10 mmHg 表示可能已 ROSC。",
    ],
  },
  arrestDuration: {
    title: "延伸閱讀：長時間急救",
    body: "急救持續多久由團隊決定。下列情況通常會延長：",
    points: ["低體溫或中毒", "已給予血栓溶解劑", "VF 或 pVT 持續，或曾間歇恢復循環"],
    details: [
      "已插管且急救 20 分鐘後 EtCO₂ 仍在 10 mmHg 以下，只是參考因素之一，不可單獨作為依據。",
      "院外 BLS 準則，三項皆符合：救護人員未目擊、未曾電擊、未曾 ROSC。",
      "院外 ALS 準則，四項皆符合：無人目擊、無旁觀者 CPR、未曾電擊、未曾 ROSC。",
      "ERC 對院內急救未訂終止準則。",
    ],
  },
  arrestCircumstances: { title: "特殊狀況", body: "下列狀況會改變急救流程。" },
};
