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
  privacy: "不需帳號，也不蒐集使用資料。只有在您匯出時，紀錄才會離開這支手機。",
};
