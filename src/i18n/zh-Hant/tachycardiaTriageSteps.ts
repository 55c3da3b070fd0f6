import type { tachycardiaTriageSteps as source } from "../en/tachycardiaTriageSteps";
import type { Translation } from "../translation";
import { CARDIOVERSION_PROCEDURE, INSTABILITY_SIGNS, REGULARITY_QUESTION } from "./stepFragments";

export const tachycardiaTriageSteps: Translation<typeof source> = {
  tachySinus: {
    title: "是竇性心搏過速嗎？",
    body: "逐漸加快、每個 QRS 前都有正常 P 波，且有發燒、疼痛、出血或低血氧等原因。",
    points: ["同時維持呼吸道暢通；低血氧時給氧", "監視器、IV 與 12 導程心電圖"],
    details: ["真正的快速心律不整通常在 150/min 以上，但這不是絕對的界線。"],
  },
  tachySinusCare: {
    title: "治療病因",
    body: "心跳加快是對其他疾病的反應。",
    doNotGive: ["電擊或抗心律不整藥物"],
    question: "心跳是否逐漸變慢？",
  },
  tachyPolymorphic: { title: "是持續的多型性 VT 嗎？", body: "此心律一律視為不穩定。" },
  tachyStability: {
    title: "心律是否造成不穩定？",
    points: INSTABILITY_SIGNS,
    details: ["ERC 另將暈厥列入。"],
  },
  tachyQrsWidth: { title: "QRS 有多寬？" },
  narrowRegularity: REGULARITY_QUESTION,
  wideRegularity: REGULARITY_QUESTION,
  cardioversionRhythm: {
    title: "同步整流：是哪一種心律？",
    points: [
      "竇性心搏過速或多源性心房頻脈不電擊",
      "心跳在 150/min 以下時，很少需要立即電擊",
      "病況危急而同步會延誤時，改用非同步電擊",
    ],
  },
  cardiovertAf: {
    ...CARDIOVERSION_PROCEDURE,
    title: "心房顫動：同步整流",
    details: ["不穩定時立即電擊，不論心房顫動已持續多久。", "ERC：使用最大能量。"],
  },
  cardiovertFlutter: {
    ...CARDIOVERSION_PROCEDURE,
    title: "心房撲動：同步整流",
    details: ["ERC：{{dose.ercNarrowComplexEnergy}}。"],
  },
  cardiovertSvt: {
    ...CARDIOVERSION_PROCEDURE,
    title: "PSVT：同步整流",
    details: [
      "準備期間可先嘗試 Adenosine；禁忌與減量劑量請見該藥物頁面。",
      "ERC：{{dose.ercNarrowComplexEnergy}}。",
    ],
    body: "病人穩定時，先會診專科醫師。",
  },
  cardiovertVt: {
    ...CARDIOVERSION_PROCEDURE,
    title: "VT：同步整流",
    doNotGive: ["Verapamil 或 Diltiazem", "不穩定時的 Adenosine"],
    details: ["ERC：{{dose.ercWideComplexEnergy}}。"],
  },
  cardioversionRetry: {
    title: "提高能量再電擊",
    warning: "每次電擊前都要再次確認 SYNC 已開啟。",
    details: ["病況危急而同步會延誤時，改用非同步電擊。"],
    question: CARDIOVERSION_PROCEDURE.question,
  },
  cardioversionRefractory: {
    title: "電擊無效：會診專科醫師",
    points: ["尋找病因", "加上抗心律不整藥物後再電擊"],
    doNotGive: [
      "預激合併心房顫動：Amiodarone 或房室結阻斷藥物",
      "Amiodarone 併用 Procainamide",
      "QT 延長或心衰竭：Procainamide",
    ],
    details: [
      "ERC，電擊 3 次後：Amiodarone {{dose.amiodaroneErcCardioversion}} 以 10–20 分鐘給予，或 Procainamide {{dose.procainamideErcCardioversion}}（最多 {{dose.procainamideErcMaximum}}）以 20 分鐘給予。",
    ],
    question: "心律是否恢復？",
  },
  tachyMonitor: {
    title: "持續監測",
    points: [
      "再做一次 12 導程心電圖",
      "治療病因",
      "會診專科醫師",
      "心房顫動或心房撲動整流後：抗凝血治療至少 4 週",
    ],
    question: "若心律改變",
  },
  afAnticoagulation: {
    title: "抗凝血治療並持續監測",
    points: ["抗凝血治療至少 4 週", "再做一次 12 導程心電圖", "治療病因並會診專科醫師"],
    question: "若心律改變",
  },
};
