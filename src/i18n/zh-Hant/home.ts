import type { home as source } from "../en/home";
import type { Translation } from "../translation";

export const home: Translation<typeof source> = {
  tagline: "成人急救輔助工具",
  start: "開始急救",
  startHint: "點一下就開始計時",
  resume: "繼續急救",
  resumeHint: "計時仍在進行",
  startAnotherHint: "會先結束目前的紀錄",
  megacode: "開始 Megacode 綜合演練",
  megacodeHint: "練習情境或為學員評分",
  lastSession: "最近一次紀錄",
  resumeTraining: "繼續訓練",
  resumeTrainingHint: "模擬情境進行中",
};
