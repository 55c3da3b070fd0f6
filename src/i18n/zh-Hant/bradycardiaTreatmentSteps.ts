import type { bradycardiaTreatmentSteps as source } from "../en/bradycardiaTreatmentSteps";
import type { Translation } from "../translation";
import { INSTABILITY_SIGNS } from "./stepFragments";

export const bradycardiaTreatmentSteps: Translation<typeof source> = {
  bradyRate: { title: "心跳對這位病人而言太慢嗎？", body: "症狀通常在低於 50/min 時出現。" },
  bradyCompromise: { title: "心搏過緩是否造成不穩定？", points: INSTABILITY_SIGNS },
  bradyAsystoleRisk: {
    title: "是否有 Asystole 的風險？",
    points: ["最近曾發生 Asystole", "Mobitz II 阻滯", "寬 QRS 的 2:1 或三度阻滯", "停頓超過 3 秒"],
    details: ["此項評估出自 ERC。"],
  },
  bradyObserve: { title: "觀察並尋找病因", points: ["12 導程心電圖", "考慮給氧", "持續監測"] },
  bradyPadsOn: {
    title: "先貼上 TCP 貼片",
    body: "一旦轉為不穩定即可啟動節律器。",
    question: "病人是否不穩定？",
  },
  bradySupport: {
    title: "支持與監測",
    points: ["維持呼吸道並給氧，必要時輔助通氣", "監視器、IV 與 12 導程心電圖", "同時治療病因"],
    question: "病人是否仍不穩定？",
  },
  atropineCheck: {
    title: "給 Atropine 前：是否有下列情形？",
    details: ["窄 QRS 的三度阻滯可能有反應，可在準備 TCP 時先給 Atropine。"],
  },
  atropineGive: {
    title: "給予 Atropine",
    details: [
      "低於 {{dose.atropineMinimum}} 反而可能使心跳變慢。",
      "心跳加快可能加重心肌缺血。",
      "ERC：每劑 {{dose.atropineErc}}。",
    ],
    question: "灌流是否改善？",
    body: "無效時就進入下一步，不必等三劑都給完。",
  },
  atropineSkip: {
    title: "略過 Atropine",
    points: ["持續維持呼吸道、給氧、監測與 IV"],
    body: "阻滯位置在房室結以下。",
    doNotGive: ["Atropine：可能使阻滯惡化"],
    details: ["此處依據 ERC；AHA 2025 流程圖未列例外。"],
    question: "擇一或併用",
  },
  bradyTransplant: {
    title: "心臟移植：略過 Atropine",
    doNotGive: ["Atropine：可能造成高度阻滯或竇性停止"],
    details: ["ERC 列有 Aminophylline，請依專科醫師建議使用；脊髓損傷者亦適用。"],
    question: "擇一或併用",
  },
  bradySecondLine: {
    title: "TCP、藥物滴注，或兩者併用？",
    body: "沒有先後之分，哪一項先備妥就先用。",
  },
  bradyInfusion: {
    title: "擇一開始滴注",
    body: "依病人反應調整速率。",
    details: ["ERC 另列有 Isoproterenol，由 {{dose.isoproterenolErcStart}} 開始。"],
    question: "灌流是否改善？",
  },
  pacingStart: {
    title: "速率設為 60–80/min",
    points: [
      "貼片採前後貼法，並接上節律器的心電圖導程",
      "選擇 Demand 模式",
      "每次調高 10 mA，直到出現奪取",
      "病人清醒時依所屬單位規範鎮靜止痛，但病況危急時不要因此延誤",
    ],
    details: [
      "奪取是指每個電刺激後都有寬 QRS 與寬大的 T 波，通常在 50–100 mA 出現。",
      "瀕臨心跳停止時，由高電流開始往下調。",
      "此處的 TCP 數值出自課程與教科書，並非 2025 年指引。",
    ],
    question: "每次電刺激都有奪取嗎？",
  },
  pacingElectricalCapture: {
    title: "每次電刺激都有奪取嗎？",
    body: "每個電刺激後應有寬 QRS 與寬大的 T 波。",
  },
  pacingMechanicalCapture: {
    title: "股動脈脈搏是否一致？",
    body: "也可用動脈壓波形或超音波確認機械奪取。",
    warning: "肌肉抽動可能被誤認為頸動脈脈搏。",
  },
  pacingMargin: {
    title: "電流設在閾值以上 5–10 mA",
    points: ["經常確認奪取與血壓", "TCP 只是經靜脈心臟節律器之前的過渡"],
    question: "灌流是否改善？",
  },
  pacingNoCapture: {
    title: "處理無法奪取",
    points: [
      "每次調高 10 mA，最高至 120–130 mA",
      "仍無奪取時調整貼片位置",
      "矯正低血氧、酸中毒與血鉀",
      "同時開始藥物滴注",
    ],
    question: "接下來要做什麼？",
  },
  bradyTransvenous: {
    title: "會診專科醫師，評估經靜脈心臟節律器",
    body: "持續不穩定時，可放置暫時性經靜脈心臟節律器。",
    question: "病人目前狀況如何？",
  },
};
