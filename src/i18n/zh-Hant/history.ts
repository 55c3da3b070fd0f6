import type { history as source } from "../en/history";
import type { Translation } from "../translation";

export const history: Translation<typeof source> = {
  today: "今天",
  yesterday: "昨天",
  open: "進行中",
  inProgress: "尚未結束",
  empty: { title: "尚無急救紀錄", message: "結束後的紀錄會留在這支手機。" },
  unreadable: {
    section: "無法讀取",
    title: "無法讀取這份紀錄",
    subtitle: "原始資料並未更動",
    message:
      "紀錄可能已損毀，或由較新版本的 CodeTempo 儲存。原始資料並未更動，請更新或重新開啟 App 後再試。",
    notCounted_other: "有 {{count}} 筆無法讀取的紀錄未列入統計。",
  },
  export: "匯出",
  views: { all: "全部", patients: "病人", training: "訓練" },
  periods: { today: "今天", month: "30 天", quarter: "90 天", year: "1 年", all: "不限期間" },
  arrests_other: "心跳停止 {{count}} 例 · ROSC {{roscCount}} 例",
  noArrests: { title: "沒有心跳停止紀錄", message: "這段期間有心跳停止紀錄後，統計會顯示在這裡。" },
  medianCcf: "CCF 中位數 {{percent}}%",
  ccfTrend: "最近幾例的 CCF 百分比，由舊到新：{{percents}}",
  tally: "{{metCount}} / {{totalCount}}",
  unknownCount: "{{unknownCount}} 例不明",
  missed: "未達成：{{target}}",
  showAll: "回到所有病人",
  students_other: "學員 {{count}} 人次 · {{passCount}} 人次通過",
  noScores: {
    title: "沒有成績",
    message: "這段期間有 Megacode 完成評分後，全班成績會顯示在這裡。",
  },
  teachAgain: "需要加強",
  runCount_other: "{{count}} 人次",
  unscored_other: "尚有 {{count}} 次演練未評分。",
};
