import type { tachycardiaNarrowSteps as source } from "../en/tachycardiaNarrowSteps";
import type { Translation } from "../translation";
import { REDUCED_ADENOSINE } from "./stepFragments";

export const tachycardiaNarrowSteps: Translation<typeof source> = {
  svtVagal: {
    title: "嘗試改良式 Valsalva",
    points: ["半坐臥，用力吹氣 15 秒", "隨即平躺，雙腿抬高 45° 維持 15 秒", "必要時可再做一次"],
    details: [
      "吹氣壓力約 40 mmHg，足以推動 {{dose.valsalvaSyringe}} 空針的推桿。",
      "REVERT 試驗中有 43% 恢復心律，標準做法則為 17%。",
      "也可按摩頸動脈竇：單側 5–10 秒。有頸動脈雜音、曾中風或 TIA 者不可執行。",
    ],
    question: "心律是否恢復？",
  },
  adenosineCheck: { title: "給 Adenosine 前：是否有下列情形？" },
  adenosineGive: {
    title: "給予 Adenosine",
    points: ["選擇靠近心臟的靜脈，並記錄心電圖", "首劑無效時給第二劑"],
    doNotGive: ["顯現心房撲動或心房顫動後再追加"],
    details: [
      "先告知病人會短暫潮紅、胸痛與呼吸困難。",
      "可能誘發心房顫動，請備妥去顫器。",
      "Theophylline 與咖啡因會減弱藥效。",
    ],
    question: "心律是否恢復？",
  },
  adenosineTransplant: { ...REDUCED_ADENOSINE, title: "心臟移植：Adenosine 減量" },
  adenosineCentralLine: { ...REDUCED_ADENOSINE, title: "中心靜脈：Adenosine 減量" },
  adenosineInteraction: { ...REDUCED_ADENOSINE, title: "交互作用：Adenosine 減量" },
  svtNodalBlocker: {
    title: "擇一給予房室結阻斷藥物",
    question: "心律是否恢復？",
    body: "不可併用。",
  },
  svtAsthma: {
    title: "氣喘：使用 Diltiazem 或 Verapamil",
    doNotGive: ["Adenosine 或乙型阻斷劑"],
    question: "心律是否恢復？",
  },
  svtConductionDisease: {
    title: "傳導系統病變：先會診專科醫師",
    doNotGive: ["Adenosine 或 Digoxin", "Diltiazem、Verapamil 或乙型阻斷劑"],
    question: "心律是否恢復？",
  },
  narrowIrregularRhythm: { title: "是哪一種不規則心律？" },
  afProfile: { title: "控制速率前：是否有下列情形？" },
  afRateControl: {
    title: "擇一藥物控制速率",
    question: "心跳是否已變慢？",
    body: "不可併用。",
  },
  afHeartFailure: {
    title: "心衰竭：Amiodarone 或 Digoxin",
    doNotGive: ["Diltiazem、Verapamil 或靜脈乙型阻斷劑"],
    details: ["Digoxin 作用較慢，腎衰竭者須謹慎。", "Amiodarone 可能使心律轉回竇性而有中風風險。"],
    question: "心跳是否已變慢？",
  },
  afAmiodarone: {
    title: "重症病人：使用 Amiodarone",
    warning: "可能使心律轉回竇性而有中風風險。",
    question: "心跳是否已變慢？",
  },
  afAddOn: {
    title: "會診專科醫師，考慮 Digoxin",
    doNotGive: [
      "靜脈鈣離子通道阻斷劑併用乙型阻斷劑",
      "失代償心衰竭：上述任一種",
      "距上一劑未滿 6 小時的 Digoxin",
    ],
    question: "心跳是否已變慢？",
    body: "Digoxin 是作用較慢的輔助藥物，腎衰竭者須謹慎。",
  },
  afStrokeRisk: {
    title: "評估中風風險並持續監測",
    body: "心房顫動已達 48 小時或發作時間不明時，非緊急的同步整流需要：",
    points: ["之前：抗凝血治療 3 週，或先做影像檢查", "之後：抗凝血治療至少 4 週"],
    warning: "不穩定的病人應立即電擊，之後同樣需要 4 週的抗凝血治療。",
    details: ["ERC 以 24 小時為界。"],
    question: "若心律改變",
  },
  multifocalCare: {
    title: "多源性心房頻脈：治療病因",
    doNotGive: ["電擊：對此心律無效"],
    question: "心跳是否逐漸變慢？",
  },
};
