import type { bradycardiaDiagnosisSteps as source } from "../en/bradycardiaDiagnosisSteps";
import type { Translation } from "../translation";
import { HIGH_DOSE_INSULIN_WARNING } from "./stepFragments";

export const bradycardiaDiagnosisSteps: Translation<typeof source> = {
  blockGuide: { title: "判讀傳導阻滯", body: "P 波與 QRS 的關係為何？" },
  blockPrInterval: { title: "PR 間期有多長？" },
  blockDropPattern: { title: "QRS 脫落前有什麼變化？" },
  blockSinus: {
    title: "竇性心搏過緩",
    body: "每個 QRS 前都有正常 P 波。有症狀才需治療。",
    question: "病人是否不穩定？",
  },
  blockJunctional: {
    title: "交界性逸搏心律",
    body: "窄 QRS，40–60/min。請尋找病因。",
    question: "病人是否不穩定？",
  },
  blockFirstDegree: {
    title: "一度房室傳導阻滯",
    body: "每個 P 波都下傳，只是較慢。風險低。",
    question: "病人是否不穩定？",
  },
  blockMobitzOne: {
    title: "二度阻滯 Mobitz I",
    body: "通常發生在房室結，對 Atropine 有反應。",
    question: "病人是否不穩定？",
  },
  blockMobitzTwo: {
    title: "二度阻滯 Mobitz II",
    body: "QRS 常變寬。風險高，需要節律器。",
    doNotGive: ["Atropine"],
    question: "病人是否不穩定？",
  },
  blockTwoToOne: {
    title: "2:1 房室傳導阻滯",
    body: "無法區分是 Mobitz I 或 II。",
    warning: "寬 QRS 表示阻滯可能在房室結以下，如同 Mobitz II。",
    question: "病人是否不穩定？",
  },
  blockComplete: {
    title: "三度房室傳導阻滯",
    body: "風險高。逸搏為窄 QRS 40–60/min，或寬 QRS 20–40/min。",
    doNotGive: ["寬 QRS 時的 Atropine"],
    question: "病人是否不穩定？",
  },
  bradyCauses: {
    title: "尋找病因",
    body: "任何中毒都請聯絡毒藥物諮詢中心。",
    details: ["AHA 所列的解毒劑量為常用劑量，尚未經證實。"],
  },
  hyperkalemiaCalcium: {
    title: "以鈣劑保護心臟",
    warning: "絕不可與 Sodium bicarbonate 共用管路。",
    question: "5–10 分鐘後心電圖是否改善？",
  },
  hyperkalemiaShift: {
    title: "先轉移血鉀，再排除",
    points: ["霧化吸入 Salbutamol {{dose.salbutamolNebulized}}", "頑固性高血鉀進行透析"],
    warning:
      "請追蹤血糖。若起始血糖低於 7 mmol/L（126 mg/dL），加給葡萄糖液 {{dose.glucoseInfusion}}，持續 5 小時。",
    question: "灌流是否改善？",
  },
  betaBlockerPoisoning: {
    title: "乙型阻斷劑中毒",
    body: "先使用升壓劑，無效時加上高劑量 Insulin。也可給予 Glucagon。",
    warning: HIGH_DOSE_INSULIN_WARNING,
    details: ["可考慮鈣劑。", "頑固性個案可使用 ECMO。"],
    question: "灌流是否改善？",
  },
  calciumBlockerPoisoning: {
    title: "鈣離子通道阻斷劑中毒",
    body: "先使用高劑量 Insulin 與升壓劑。",
    warning: HIGH_DOSE_INSULIN_WARNING,
    details: ["Glucagon 的效益尚不確定。", "頑固性個案可使用 ECMO。"],
    question: "灌流是否改善？",
  },
  digoxinPoisoning: {
    title: "給予 Digoxin immune Fab",
    points: [
      "急性、危急且服用量不明：{{dose.digoxinFabEmpiricVials}} 瓶",
      "已知服用量：每 {{dose.digoxinPerFabVial}} 給 1 瓶",
      "慢性：瓶數 = 血中濃度（ng/mL）× 體重（kg）÷ 100",
    ],
    details: ["每瓶含 {{dose.digoxinFabVial}}。", "透析沒有幫助。"],
    question: "灌流是否改善？",
  },
  bradyOtherCauses: {
    title: "治療其他病因",
    points: [
      "心肌缺血或心肌梗塞",
      "低血氧、低體溫或甲狀腺功能低下",
      "其他藥物或感染",
      "迷走神經張力過高或顱內壓上升",
    ],
    question: "灌流是否改善？",
  },
};
