import type { confirmations as source } from "../en/confirmations";
import type { Translation } from "../translation";

export const confirmations: Translation<typeof source> = {
  replaceSession: {
    title: "要結束目前的紀錄嗎？",
    message: "目前的紀錄會以「未記錄結果」儲存，並開始新的紀錄。",
    confirm: "結束並開始新紀錄",
  },
  revertAirway: {
    title: "要改回 30:2 嗎？",
    message: "進階呼吸道已移除時才使用。給氣提示會停止，並記錄這項變更。",
    confirm: "改回 30:2",
  },
  pulseLost: {
    title: "脈搏消失了嗎？",
    confirm: "脈搏消失，記錄",
    doseWithPulse: "仍有脈搏，記錄給藥",
    shockWithPulse: "仍有脈搏，記錄電擊",
  },
  treatment: { title: "確實已給予 {{treatment}} 嗎？", confirm: "仍要記錄" },
  warnings: {
    pulseOnRecord: "目前記錄為有脈搏，而「{{treatment}}」是心跳停止時的處置。",
    maxDoses: "已達給藥次數上限",
    unusualEnergy: "此能量不在成人的常用範圍內。",
    repeatedDose: "10 秒內才記錄過相同的劑量。",
  },
  circumstance: { title: "確定是{{circumstance}}嗎？", confirm: "確認" },
  idle: {
    title: "這是新的病人嗎？",
    message: "這份紀錄已超過 60 分鐘沒有任何記錄。開始新紀錄時，它會結束於最後一筆。",
    confirm: "開始新紀錄",
    alternative: "繼續這份紀錄",
  },
};
