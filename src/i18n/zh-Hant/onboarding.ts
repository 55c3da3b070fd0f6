import type { onboarding as source } from "../en/onboarding";
import type { Translation } from "../translation";

export const onboarding: Translation<typeof source> = {
  disclaimer: {
    name: "免責聲明",
    title: "使用前請先閱讀",
    audience: "CodeTempo 供受過訓練的醫療專業人員於成人急救時使用。",
    assists: { title: "僅供輔助，由您判斷", message: "本工具不能取代訓練、認證或臨床判斷。" },
    unreviewed: {
      title: "請核對所屬單位的規範",
      message: "App 內的劑量與步驟尚未經臨床人員審閱。",
    },
    independent: {
      title: "獨立開發",
      message: "與任何急救學會或指引制定機構均無隸屬關係，亦未獲其背書。",
    },
    privacy: { title: "保障隱私", message: "不需帳號。除非您匯出，紀錄只會留在這支手機。" },
    accept: "同意",
  },
  quickStart: {
    name: "快速入門",
    position: "快速入門 · {{pageNumber}}／{{pageCount}}",
    skip: "略過",
    soundCheck: "試聽節拍聲",
    breathCheck: "試聽給氣提示音",
    pages: {
      start: {
        title: "點一下就開始計時",
        body: "接著按「開始 CPR」。每次點按都會連同時間儲存，也可復原或更正。較晚抵達時，點標題即可補上先前的處置。",
      },
      rhythmCheck: {
        title: "每 2 分鐘分析心律",
        body: "計時器會轉為黃色並發出提示音。暫停 CPR 後點一下即可記錄心律；若是 VF 或 pVT，再點一下記錄電擊。",
      },
      metronome: {
        title: "節拍器與按壓頻率",
        body: "CPR 時以媒體音量播放節拍，靜音模式也會響。跟著按壓點虛線方塊六次，即可測得按壓頻率。",
      },
      ccf: {
        title: "盡量不中斷按壓",
        body: "CCF 依您記錄的暫停，估計心跳停止期間實際按壓的比例。目標至少 60%，最好超過 80%。",
      },
      airway: {
        title: "進階呼吸道",
        body: "記錄呼吸道後，按壓不再因給氣而中斷。圓環每 6 秒歸零一次，歸零時給一口氣。",
      },
      reminders: {
        title: "給藥提醒",
        body: "記錄給藥後即開始計時。下一劑到時會有提示音並顯示於專屬欄位；紀錄中有禁忌時則不提醒。",
      },
      protocols: {
        title: "處置流程與訓練",
        body: "可閱讀單頁流程圖，或逐步作答，答案會寫入紀錄。訓練時可進行 Megacode 或獨自練習。",
      },
      debrief: {
        title: "事後回顧與交班",
        body: "隨時可開啟摘要進行交班。結束後可檢視品質目標與圖表，並匯出可簽核的急救紀錄。",
      },
    },
    demo: "示範 · 不會留下紀錄",
  },
};
