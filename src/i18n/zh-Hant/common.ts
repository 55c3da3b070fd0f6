import type { common as source } from "../en/common";
import type { Translation } from "../translation";

export const common: Translation<typeof source> = {
  appName: "CodeTempo",
  back: "返回",
  next: "下一步",
  close: "關閉",
  cancel: "取消",
  delete: "刪除",
  log: "記錄",
  positionSeparator: "，共",
  listSeparator: "、",
  labeledValue: "{{label}}：{{value}}",
  seconds: "{{value}} 秒",
  minutes: "{{value}} 分鐘",
  date: "{{year}}年{{month}}{{day}}日",
  monthNames: "1月 2月 3月 4月 5月 6月 7月 8月 9月 10月 11月 12月",
  tabs: {
    home: "首頁",
    protocols: "處置流程",
    drugs: "藥物",
    history: "歷史紀錄",
    settings: "設定",
  },
  inputErrors: {
    empty: "請先填寫此欄位。",
    outOfRange: "請輸入 {{min}} 至 {{max}} {{unit}} 的數值。",
    tooLong: "上限為 {{maxLength}} 個字，刪除 {{excessLength}} 個字後才能儲存。",
    pressureOrder: "舒張壓必須低於收縮壓。",
  },
  discard: { title: "要捨棄輸入的內容嗎？", message: "這些內容尚未儲存。", confirm: "捨棄" },
  toasts: {
    saveFailed: {
      title: "無法儲存",
      message: "持續重試中，請確認儲存空間。",
    },
    loadFailed: {
      title: "無法開啟已儲存的紀錄",
      message: "紀錄並未刪除。現在仍可開始急救，稍後再重新開啟 App。",
    },
    exportFailed: { title: "匯出失敗", message: "請確認手機仍有儲存空間後再試一次。" },
    linkFailed: { title: "無法開啟連結", message: "請改用瀏覽器搜尋此 DOI。" },
    entryLimit: {
      title: "未記錄：這份紀錄已滿",
      message: "已有的 {{maxEventCount}} 筆均已保留。請結束後另開新紀錄。",
    },
    sessionIdle: { title: "未記錄：這份紀錄已閒置", message: "請先繼續這份紀錄，或另開新紀錄。" },
    notesTooLong: { title: "未匯出：備註太長", message: "請先縮短備註再匯出。" },
  },
  recovery: {
    title: "此畫面發生錯誤",
    message: "您的紀錄不受影響。",
    sessionMessage: "急救仍在進行，計時、提示音與紀錄都沒有中斷。",
    reload: "重新載入畫面",
  },
  save: "儲存",
  change: "更改",
  hours: "{{value}} 小時",
  other: "其他",
  done: "完成",
};
