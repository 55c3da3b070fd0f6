import type { tachycardiaWideSteps as source } from "../en/tachycardiaWideSteps";
import type { Translation } from "../translation";
import { CARDIOVERSION_PROCEDURE } from "./stepFragments";

export const tachycardiaWideSteps: Translation<typeof source> = {
  vtAssume: {
    title: "先視為 VT",
    points: ["備妥去顫器", "會診專科醫師", "只有規則且為單型性時才可用 Adenosine"],
    doNotGive: ["Verapamil 或 Diltiazem"],
    details: ["已知或可能有結構性心臟病時，ERC 建議先同步整流。"],
    question: "先做哪一項？",
  },
  vtAdenosineCheck: {
    title: "是否不適用標準劑量的 Adenosine？",
    points: [
      "不規則、多型性或有預激",
      "氣喘",
      "二度或三度阻滯，或竇房結病變",
      "心臟移植，或經中心靜脈給藥",
      "使用 Dipyridamole 或 Carbamazepine",
    ],
  },
  vtAdenosine: {
    title: "嘗試 Adenosine",
    doNotGive: ["顯現心房撲動或心房顫動後再追加"],
    question: "心律是否恢復？",
  },
  vtInfusion: {
    title: "擇一藥物滴注",
    doNotGive: ["兩者併用", "Verapamil 或 Diltiazem"],
    question: "心律是否恢復？",
  },
  wideIrregularRhythm: { title: "是哪一種寬而不規則的心律？" },
  preexcitedAf: {
    ...CARDIOVERSION_PROCEDURE,
    title: "預激合併心房顫動：同步整流",
    doNotGive: ["Adenosine、Digoxin 或靜脈 Amiodarone", "乙型阻斷劑、Diltiazem 或 Verapamil"],
    details: ["ERC 也允許使用 Procainamide。"],
    body: "阻斷房室結可能引發 VF。",
  },
  bundleBranchAf: {
    title: "請專科醫師確認",
    body: "無法確定時，比照預激合併心房顫動處置；排除後則比照一般心房顫動控制速率。",
    doNotGive: [
      "Adenosine、Diltiazem 或 Verapamil",
      "排除預激之前：乙型阻斷劑、Digoxin 或靜脈 Amiodarone",
    ],
    question: "是否已排除預激與 VT？",
  },
  polymorphicShock: {
    title: "即使有脈搏也立即電擊",
    doNotGive: ["同步整流", "Adenosine"],
    question: CARDIOVERSION_PROCEDURE.question,
  },
  polymorphicQt: { title: "未發作時 QT 是否延長？" },
  torsadesCare: {
    title: "尖端扭轉型心室頻脈：給予 Magnesium",
    points: ["矯正血鉀", "停用會延長 QT 的藥物"],
    doNotGive: ["Amiodarone 或其他會延長 QT 的抗心律不整藥物", "先天性 QT 延長：Isoproterenol"],
    details: ["若發作與心跳過慢或停頓有關，請與專科醫師討論以節律器超速驅動或使用 Isoproterenol。"],
    question: "是否再度發作？",
  },
  ischemicVtCare: {
    title: "治療心肌缺血",
    body: "反覆發作時，擇一給予抗心律不整藥物。",
    doNotGive: ["常規使用 Magnesium"],
    question: "是否再度發作？",
  },
};
