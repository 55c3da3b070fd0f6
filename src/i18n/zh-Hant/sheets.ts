import type { sheets as source } from "../en/sheets";
import type { Translation } from "../translation";

export const sheets: Translation<typeof source> = {
  rhythm: {
    subtitle: "監視器上是什麼心律？",
    shockable: "可電擊心律",
    nonShockable: "不可電擊心律",
    noPulse: "無脈搏",
    organized: "有效心律／ROSC",
  },
  shock: {
    subtitle: "點選實際給予的能量",
    defibrillation: "去顫",
    synchronized: "同步整流",
    unknownEnergy: "能量不明或 AED",
    otherEnergy: "其他能量（J）",
  },
  drug: {
    title: "記錄給藥",
    subtitle: "點選劑量即完成記錄",
    givenForOtherIndication: "{{offset}} 已因其他適應症給予 {{doseText}}",
    other: "其他藥物或劑量",
  },
  customDose: {
    subtitle: "選擇清單中的用途，才會計入劑數並提醒",
    drugField: "藥名",
    doseField: "劑量（含單位）",
    changeDrug: "更改",
  },
  causes: {
    title: "可逆病因（5H5T）",
    subtitle: "評估過的項目請打勾",
    treatments: "各項病因的處置",
  },
  note: {
    subtitle: "請勿輸入姓名等可識別身分的資料",
    textField: "自由輸入",
    etco2Field: "ETCO2（mmHg）",
    logText: "記錄備註",
    logEtco2: "記錄 ETCO2",
  },
  timeline: {
    title: "時間軸",
    subtitle: "點選任一筆即可更正",
    emptyMessage: "急救中的每次記錄都會連同時間顯示在這裡。",
    restore: "還原",
    earlier: "提前 {{duration}}",
    resetTime: "還原時間",
  },
  end: {
    title: "結束紀錄",
    subtitle: "請選擇結果，選定前會持續計時。",
    lastEventSubtitle: "紀錄將結束於最後一筆事件（{{offset}}）。",
    keepGoing: "繼續記錄",
    outcomes: {
      rosc: "恢復自發性循環",
      terminated: "已停止急救",
      transferred: "已交班給其他團隊",
      none: "未發生心跳停止",
    },
  },
};
