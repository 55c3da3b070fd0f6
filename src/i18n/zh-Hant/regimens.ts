import type { regimens as source } from "../en/regimens";
import type { Translation } from "../translation";
import { HIGH_DOSE_INSULIN_WARNING } from "./stepFragments";

const CALCIUM_BLOCKER_EXCLUSIONS = [
  "低血壓或心衰竭",
  "預激或寬 QRS",
  "急性冠心症",
  "二度、三度阻滯或病竇症候群，且未裝節律器",
  "數小時內曾給靜脈乙型阻斷劑",
];

const BETA_BLOCKER_EXCLUSIONS = ["低血壓或失代償心衰竭", "氣喘", "房室傳導阻滯或預激合併心房顫動"];

export const regimens: Translation<typeof source> = {
  epinephrineArrest: {
    indication: "心跳停止",
    caution: "僅用於沒有脈搏的病人。勿與 Sodium bicarbonate 混合。",
    notes: [
      "{{firstDose.epinephrineArrest}} 為 {{dose.epinephrineDiluteVolume}} 或 {{dose.epinephrineAmpouleVolume}}。",
      "PEA 或 Asystole：儘早給予。VF 或 pVT：第 2 次電擊後（ERC：第 3 次電擊後）。",
    ],
    keywords: "心室顫動 無脈性心室頻脈 無脈性電氣活動 心搏停止",
  },
  amiodaroneArrest: {
    indication: "電擊後仍為 VF 或 pVT",
    caution: "與 Lidocaine 擇一使用。",
    notes: ["第 3 次電擊後給首劑，第 5 次電擊後給第二劑。"],
    keywords: "心室顫動 無脈性心室頻脈",
    avoidIn: ["PEA 或 Asystole", "尖端扭轉型心室頻脈或 QT 延長"],
  },
  lidocaineArrest: {
    indication: "電擊後仍為 VF 或 pVT",
    caution: "與 Amiodarone 擇一使用。可能造成意識混亂、抽搐與傳導阻滯。",
    notes: ["ERC：先給 {{dose.lidocaineErcFirst}}，再給 {{dose.lidocaineErcSecond}}。"],
    keywords: "心室顫動 無脈性心室頻脈",
  },
  magnesiumArrest: {
    indication: "無脈搏的尖端扭轉型心室頻脈",
    repeat: "10–15 分鐘後可再給一次",
    caution: "心跳停止時不常規使用。",
    notes: ["此為慣用劑量，AHA 2025 未列劑量。"],
  },
  calciumChlorideArrest: {
    indication: "高血鉀造成的心跳停止",
    caution: "心跳停止時不常規使用。絕不可與 Sodium bicarbonate 共用管路。",
    notes: [
      "{{firstDose.calciumChlorideArrest}} 為 {{dose.calciumChlorideVolume}}。請確認濃度：有一種製劑為 2%。",
      "此為 ERC 劑量，AHA 認為效益尚未證實。",
    ],
  },
  bicarbonateArrest: {
    indication: "高血鉀造成的心跳停止",
    repeat: "依血液氣體分析調整",
    caution: "心跳停止時不常規使用。與鈣劑之間須先沖管。",
    notes: [
      "此為 ERC 劑量，美國慣用 {{dose.bicarbonateByWeight}}。",
      "請確認濃度：{{dose.bicarbonateStrength}}，但台灣常備的是 7%。",
    ],
  },
  atropineBradycardia: {
    indication: "不穩定的心搏過緩",
    caution: "不是心跳停止用藥。",
    notes: [
      "低於 {{dose.atropineMinimum}} 反而可能使心跳變慢。心跳加快可能加重心肌缺血。",
      "有機磷中毒所需的劑量高出許多。",
      "ERC：每劑 {{dose.atropineErc}}。",
    ],
    avoidIn: ["Mobitz II，或寬 QRS 的三度阻滯", "心臟移植"],
  },
  adenosineStandard: {
    indication: "PSVT，或穩定、規則的單型性寬 QRS",
    notes: [
      "選擇靠近心臟的靜脈，同時記錄心電圖，並備妥去顫器。",
      "可能短暫出現潮紅、胸痛、呼吸困難與房室傳導阻滯，也可能誘發心房顫動。",
      "部分流程會給第三劑：{{laterDose.adenosineStandard}}，或 {{dose.adenosineErcThird}}（ERC）。",
    ],
    keywords: "心室上心搏過速",
    avoidIn: [
      "氣喘",
      "預激合併心房顫動",
      "不穩定、不規則或多型性的寬 QRS",
      "二度、三度阻滯或竇房結病變，且未裝節律器",
    ],
  },
  adenosineTransplant: {
    indication: "心臟移植後的 PSVT",
    repeat: "依專科醫師建議",
    caution: "心臟移植病人絕不可使用標準劑量。",
  },
  adenosineCentralLine: {
    indication: "PSVT，經中心靜脈導管給藥",
    repeat: "依專科醫師建議",
    caution: "經中心靜脈導管給藥時絕不可使用標準劑量。",
  },
  adenosineInteraction: {
    indication: "PSVT，併用 Dipyridamole 或 Carbamazepine",
    repeat: "依專科醫師建議",
    caution: "這些藥物會增強 Adenosine 的作用，絕不可使用標準劑量。",
  },
  amiodaroneWideComplex: {
    indication: "穩定的寬 QRS 心搏過速（VT）",
    repeat: "VT 復發時，至少間隔 10 分鐘",
    caution: "會使血壓下降、心跳變慢。勿與 Procainamide 併用。",
    notes: ["滴注 6 小時後，改以 {{dose.amiodaroneLateInfusion}} 滴注 18 小時。"],
    keywords: "單型性心室頻脈",
    avoidIn: ["預激合併心房顫動", "尖端扭轉型心室頻脈或 QT 延長"],
  },
  amiodaroneRateControl: {
    indication: "心房顫動的速率控制",
    caution: "可能使心律轉回竇性而有中風風險。",
    notes: ["滴注持續 24 小時。", "2023 年心房顫動指引的首劑為 {{dose.amiodaroneAfRange}}。"],
    avoidIn: ["預激合併心房顫動"],
  },
  procainamideWideComplex: {
    indication: "穩定的寬 QRS 心搏過速（VT）",
    caution: "勿與 Amiodarone 併用。",
    keywords: "單型性心室頻脈",
    avoidIn: ["QT 延長", "心衰竭"],
    instruction: "心律恢復、血壓下降、QRS 增寬超過 50%，或達到最大劑量時即停止。",
  },
  lidocaineWithPulse: {
    indication: "反覆發作的多型性 VT，QT 正常",
    repeat: "間隔 5–10 分鐘",
    caution: "肝病或年長者須調降滴注速率。",
    notes: ["此為慣用劑量，AHA 2025 未列劑量。"],
    instruction:
      "注射速率 {{dose.lidocaineInjectionRate}}，一小時內最多 {{dose.lidocaineHourlyMaximum}}。",
  },
  magnesiumWithPulse: {
    indication: "有脈搏的尖端扭轉型心室頻脈",
    caution: "給藥過快會使血壓下降。腎衰竭者須謹慎。",
  },
  diltiazemRateControl: {
    indication: "心房顫動、心房撲動或 PSVT",
    avoidIn: CALCIUM_BLOCKER_EXCLUSIONS,
    notes: ["滴注由 {{dose.diltiazemInfusionStart}} 開始。"],
  },
  verapamilRateControl: {
    indication: "心房顫動、心房撲動或 PSVT",
    avoidIn: CALCIUM_BLOCKER_EXCLUSIONS,
    notes: ["依體重計算時，首劑為 {{dose.verapamilByWeight}}。", "年長者以 3 分鐘給予。"],
  },
  metoprololRateControl: {
    indication: "心房顫動、心房撲動或 PSVT",
    avoidIn: BETA_BLOCKER_EXCLUSIONS,
  },
  esmololRateControl: {
    indication: "心房顫動、心房撲動或 PSVT",
    repeat: "每次調升前再推注一次",
    notes: ["半衰期為 9 分鐘。"],
    avoidIn: BETA_BLOCKER_EXCLUSIONS,
  },
  dopamineBradycardia: {
    indication: "不穩定的心搏過緩",
    repeat: "依反應調整，緩慢減量",
    caution: "可能造成心搏過速；外滲會傷害組織。",
  },
  epinephrineBradycardia: {
    indication: "不穩定的心搏過緩",
    repeat: "依反應調整",
    caution: "此速率以每分鐘計，不乘以體重。",
  },
  norepinephrinePostRosc: {
    indication: "ROSC 後低血壓",
    repeat: "調整至 MAP 達 65 mmHg 以上",
    caution: "使用中心靜脈或大靜脈，並留意是否外滲。",
    notes: ["此為慣用劑量，AHA 2025 未列劑量。"],
  },
  epinephrinePostRosc: {
    indication: "ROSC 後低血壓",
    repeat: "依反應調整",
    caution: "此速率以每分鐘計，不乘以體重。",
    notes: ["此為慣用劑量，AHA 2025 未列劑量。"],
  },
  dopaminePostRosc: {
    indication: "ROSC 後低血壓",
    repeat: "依反應調整",
    caution: "可能造成心搏過速；外滲會傷害組織。",
    notes: ["此為慣用劑量，AHA 2025 未列劑量。"],
  },
  epinephrineAnaphylaxis: {
    indication: "全身性過敏反應（限 IM）",
    caution: "此劑量絕不可由靜脈給予。",
    notes: ["使用 {{dose.epinephrineImStrength}} 的濃度，注射於大腿外側。此為 ERC 劑量。"],
  },
  naloxoneOverdose: {
    indication: "鴉片類藥物過量",
    caution: "CPR 與給氣優先。可能引發戒斷症狀，藥效也可能比鴉片類藥物先消退。",
    notes: ["鼻內給藥：{{dose.naloxoneNasal}}。", "重複給予直到恢復呼吸。"],
  },
  calciumGluconateHyperkalemia: {
    indication: "高血鉀合併心電圖變化",
    repeat: "5–10 分鐘後心電圖未改善時",
    caution: "絕不可與 Sodium bicarbonate 共用管路。",
    notes: [
      "{{firstDose.calciumGluconateHyperkalemia}} 為 {{dose.calciumGluconateVolume}}。",
      "對周邊靜脈的刺激比 Calcium chloride 小。",
    ],
  },
  calciumChlorideHyperkalemia: {
    indication: "高血鉀合併心電圖變化",
    repeat: "5–10 分鐘後心電圖未改善時",
    caution: "含鈣量是 Calcium gluconate 的三倍。絕不可與 Sodium bicarbonate 共用管路。",
    notes: [
      "{{firstDose.calciumChlorideHyperkalemia}} 為 {{dose.calciumChlorideVolume}}。請確認濃度：有一種製劑為 2%。",
      "最好經中心靜脈給予。",
    ],
  },
  calciumGluconatePoisoning: {
    indication: "鈣離子通道阻斷劑或乙型阻斷劑中毒",
    caution: "游離鈣最多維持在正常上限的 1.5–2 倍。",
    notes: [
      "{{firstDose.calciumGluconatePoisoning}} 為 {{dose.calciumGluconatePoisoningVolume}}。",
    ],
  },
  calciumChloridePoisoning: {
    indication: "鈣離子通道阻斷劑或乙型阻斷劑中毒",
    caution: "游離鈣最多維持在正常上限的 1.5–2 倍。",
    notes: ["{{firstDose.calciumChloridePoisoning}} 為 {{dose.calciumChloridePoisoningVolume}}。"],
  },
  bicarbonatePoisoning: {
    indication: "三環抗憂鬱劑或鈉離子通道阻斷劑中毒",
    repeat: "依 QRS 與血壓調整",
    caution: "pH 勿超過 7.55，血鈉勿超過 155 mEq/L。會使血鉀下降。",
    notes: ["之後以 {{dose.bicarbonateInfusion}} 滴注。"],
  },
  glucagonPoisoning: { indication: "乙型阻斷劑中毒", caution: "會引起嘔吐。" },
  calciumGluconateArrest: {
    indication: "高血鉀造成的心跳停止",
    caution: "心跳停止時不常規使用。絕不可與 Sodium bicarbonate 共用管路。",
    notes: ["{{firstDose.calciumGluconateArrest}} 為 {{dose.calciumGluconateVolume}}。"],
    instruction: "沒有 Calcium chloride 時使用。",
  },
  alteplaseArrest: {
    indication: "肺栓塞造成的心跳停止",
    caution: "用於確診的肺栓塞；疑似時可考慮使用。",
    notes: ["此為慣用的推注劑量，AHA 2025 未列劑量。", "ERC：給藥後考慮持續 CPR 60–90 分鐘。"],
    keywords: "血栓溶解",
  },
  lipidArrest: {
    indication: "局部麻醉劑中毒造成的心跳停止",
    instruction:
      "超過 70 kg：{{dose.lipidFixedBolus}}，之後以 15–20 分鐘給予 {{dose.lipidFixedInfusion}}。",
    caution:
      "Epinephrine 每劑須低於 {{dose.epinephrineToxicityLimit}}。不給 Lidocaine、乙型阻斷劑或鈣離子通道阻斷劑。",
    notes: ["此為 ASRA 的劑量。"],
  },
  digoxinRateControl: {
    indication: "心房顫動或心房撲動的速率控制",
    repeat: "間隔 6 小時",
    caution: "腎衰竭者須謹慎。",
    notes: ["作用較慢，作為輔助藥物或用於心衰竭。"],
    avoidIn: ["預激合併心房顫動"],
  },
  insulinHyperkalemia: {
    indication: "高血鉀合併心電圖變化",
    instruction: "Regular insulin，併用葡萄糖 {{dose.glucoseHyperkalemia}} IV。",
    caution:
      "須再測血糖。起始血糖低於 7 mmol/L（126 mg/dL）時，加給葡萄糖 {{dose.glucoseInfusion}} 5 小時。",
  },
  insulinPoisoning: {
    indication: "鈣離子通道阻斷劑或乙型阻斷劑中毒",
    instruction: "Regular insulin，務必併用葡萄糖。",
    caution: HIGH_DOSE_INSULIN_WARNING,
  },
};
