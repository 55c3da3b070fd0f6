import type { history as source } from "../en/history";
import type { Translation } from "../translation";

export const history: Translation<typeof source> = {
  today: "今天",
  yesterday: "昨天",
  noCpr: "未做 CPR",
  open: "進行中",
  inProgress: "尚未結束",
  empty: { title: "尚無急救紀錄", message: "結束後的紀錄會留在這支手機。" },
  unreadable: {
    section: "無法讀取",
    title: "無法讀取這份紀錄",
    subtitle: "原始資料並未更動",
    message:
      "紀錄可能已損毀，或由較新版本的 CodeTempo 儲存。原始資料並未更動，請更新或重新開啟 App 後再試。",
  },
};
