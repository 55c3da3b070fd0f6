import type { algorithms as source } from "../en/algorithms";
import type { Translation } from "../translation";

export const algorithms: Translation<typeof source> = {
  name: "流程圖",
  steps: "逐步引導",
  allSteps: "所有步驟",
  hint: "點選方塊可開啟該步驟。閱讀不會留下紀錄。",
  reachedBy: "來自：{{condition}}",
  arrows: {
    yes: "是",
    no: "否",
    narrow: "窄",
    wide: "寬",
    noBetter: "未改善",
    lowPressure: "MAP 低於 65",
    adequatePressure: "MAP 65 以上",
  },
  boxes: {
    arrestStart: { title: "開始 CPR", lines: ["100–120/min、30:2、給氧、接上去顫器"] },
    arrestRhythm: { title: "是可電擊心律嗎？", lines: ["每 2 分鐘分析一次，最多 10 秒"] },
    firstShock: {
      title: "VF、pVT：電擊 1",
      lines: ["雙相波 {{dose.biphasicEnergy}}", "CPR 2 分鐘；IV 或 IO"],
    },
    secondShock: {
      title: "電擊 2、CPR",
      lines: ["Epinephrine {{firstDose.epinephrineArrest}}，每 3–5 分鐘", "考慮進階呼吸道"],
    },
    thirdShock: {
      title: "電擊 3 與 5 之後",
      lines: [
        "Amiodarone {{firstDose.amiodaroneArrest}}，再 {{laterDose.amiodaroneArrest}}；或 Lidocaine {{firstDose.lidocaineArrest}}，再 {{laterDose.lidocaineArrest}}",
      ],
    },
    earlyEpinephrine: {
      title: "PEA、Asystole",
      lines: ["立即 Epinephrine {{firstDose.epinephrineArrest}}"],
      prohibition: "不電擊",
    },
    arrestCauses: {
      title: "CPR；治療病因",
      lines: ["低血容、低血氧、酸中毒、血鉀、低體溫、中毒、張力性氣胸、心包填塞、肺或冠狀動脈血栓"],
    },
    arrestContinue: {
      title: "持續 CPR",
      lines: ["Epinephrine {{firstDose.epinephrineArrest}}，每 3–5 分鐘", "轉為可電擊心律即電擊"],
    },
    rosc: { title: "任何一次檢查有脈搏：心跳停止後照護" },
    tachySupport: { title: "監視器、IV、12 導程心電圖", lines: ["竇性心搏過速：只治療病因"] },
    tachyStability: {
      title: "心律造成不穩定嗎？",
      lines: ["低血壓、意識改變、休克、胸痛、心衰竭"],
    },
    cardioversion: {
      title: "同步整流；盡可能先鎮靜",
      lines: [
        "心房顫動 {{joules.atrialFibrillation}} J、心房撲動 {{joules.atrialFlutter}} J",
        "PSVT {{joules.svt}} J、VT {{joules.monomorphicVt}} J",
        "多型性 VT：非同步電擊",
      ],
    },
    qrsWidth: { title: "QRS 達 0.12 秒嗎？" },
    narrowRegular: {
      title: "規則：PSVT",
      lines: [
        "1. 改良式 Valsalva",
        "2. Adenosine {{firstDose.adenosineStandard}}，再 {{laterDose.adenosineStandard}}",
        "3. 一種房室結阻斷藥物",
      ],
      prohibition: "氣喘不給 Adenosine",
    },
    narrowIrregular: {
      title: "不規則：心房顫動等",
      lines: [
        "Diltiazem {{firstDose.diltiazemRateControl}} 或 Metoprolol {{firstDose.metoprololRateControl}}",
        "心衰竭改用 Amiodarone {{firstDose.amiodaroneRateControl}}，滴注 1 小時",
      ],
    },
    wideRegular: {
      title: "規則：視為 VT",
      lines: [
        "Amiodarone {{firstDose.amiodaroneWideComplex}} 滴注 10 分鐘，或 Procainamide {{firstDose.procainamideWideComplex}}",
      ],
      prohibition: "不給 Diltiazem、Verapamil",
    },
    wideIrregular: {
      title: "不規則",
      lines: ["尖端扭轉：電擊，再給 Magnesium {{firstDose.magnesiumWithPulse}}", "預激：同步整流"],
      prohibition: "不給 Adenosine、房室結阻斷藥物、Amiodarone",
    },
    bradyRate: {
      title: "心跳太慢，通常低於 50/min",
      lines: ["呼吸道、給氧、監視器、IV、心電圖；尋找病因"],
    },
    bradyCompromise: {
      title: "心搏過緩造成不穩定嗎？",
      lines: ["低血壓、意識改變、休克、胸痛、心衰竭"],
    },
    atropineCheck: {
      title: "Atropine 可能有效嗎？",
      lines: ["Mobitz II、寬 QRS 的 2:1 或三度阻滯、心臟移植皆無效"],
    },
    observation: { title: "觀察", lines: ["有 Asystole 風險先貼貼片"] },
    atropine: {
      title: "Atropine",
      lines: [
        "{{firstDose.atropineBradycardia}}，每 3–5 分鐘，最多 {{maximum.atropineBradycardia}}",
      ],
    },
    pacing: { title: "TCP 60–80/min", lines: ["調高電流直到奪取，再確認股動脈脈搏"] },
    bradyInfusion: {
      title: "併用或改用滴注",
      lines: [
        "Epinephrine {{firstDose.epinephrineBradycardia}}",
        "或 Dopamine {{firstDose.dopamineBradycardia}}",
      ],
    },
    transvenousPacing: { title: "會診專科醫師；經靜脈心臟節律器" },
    roscAirway: { title: "呼吸道、呼吸、血壓", lines: ["SpO₂ 90–98%；PaCO₂ 35–45 mmHg"] },
    vasopressor: {
      title: "提升血壓",
      lines: [
        "低血容時給晶體溶液 {{dose.crystalloidBolus}}",
        "Norepinephrine {{firstDose.norepinephrinePostRosc}}",
        "或 Epinephrine {{firstDose.epinephrinePostRosc}}",
        "或 Dopamine {{firstDose.dopaminePostRosc}}",
      ],
    },
    roscEcg: {
      title: "12 導程心電圖：ST 段上升嗎？",
      lines: ["或心因性休克、反覆心室心律不整、持續缺血"],
    },
    angiography: { title: "不論是否清醒，立即做心導管檢查" },
    commandCheck: { title: "能遵從指令嗎？" },
    temperatureControl: { title: "目標體溫管理", lines: ["32–37.5 °C 至少 36 小時；儘快做腦波"] },
    criticalCare: { title: "重症照護", lines: ["血糖 70–180 mg/dL；考慮電腦斷層與超音波"] },
  },
};
