import type { settings as source } from "../en/settings";
import type { Translation } from "../translation";

export const settings: Translation<typeof source> = {
  duringSession: "急救進行時",
  metronome: "節拍器",
  rate: "頻率",
  slower: "調慢",
  faster: "調快",
  voice: "語音播報",
  reminderSound: "給藥提醒音",
  keepAwake: "螢幕保持開啟",
  notificationsOff: { title: "通知已關閉", message: "提醒只會顯示在 App 內" },
  noVoice: {
    title: "沒有可離線使用的國語語音",
    message: "請到手機的文字轉語音設定中加入。提示音仍會響起。",
  },
  about: "關於",
  privacy: {
    title: "隱私權",
    collection: {
      title: "不蒐集任何資料",
      message: "CodeTempo 沒有帳號、使用分析、廣告或當機回報。",
    },
    storage: {
      title: "紀錄只留在這支手機",
      message: "急救紀錄與設定不會納入雲端備份。能解鎖手機的人都看得到，請勿輸入姓名或病歷號。",
    },
    sharing: {
      title: "由您決定是否分享",
      message: "匯出的檔案只會傳到您指定的地方。App 會在下次啟動時刪除自己的副本。",
    },
    network: { title: "可離線使用", message: "參考文獻會在瀏覽器中開啟。查詢仿單時只會送出藥名。" },
    permissions: {
      title: "只需要一項權限",
      message: "提醒由手機自行產生，可能在鎖定畫面顯示藥名。App 不會使用麥克風。",
    },
    deletion: {
      title: "刪除後無法復原",
      message: "可在歷史紀錄刪除單筆紀錄，或移除 App 以全部刪除。沒有其他副本。",
    },
  },
  rateRange: "每分鐘 {{min}}–{{max}} 下",
};
