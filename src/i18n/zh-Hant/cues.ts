import type { cues as source } from "../en/cues";
import type { Translation } from "../translation";

export const cues: Translation<typeof source> = {
  rhythmCheck: "請分析心律。",
  prepare: "剩十五秒，請充電並準備換手。",
  handsOff: "請繼續壓胸。",
  reminder: "{{drug}} 給藥時間到。",
  conditionalReminder: "若仍有需要，{{drug}} 給藥時間到。",
  cycleEnded: "已經過兩分鐘。",
  lockScreenTitle: "CodeTempo 急救進行中",
  soundingChannel: "急救提醒",
  silentChannel: "急救提醒（靜音）",
  spoken: {
    underTwenty: "零 一 二 三 四 五 六 七 八 九 十 十一 十二 十三 十四 十五 十六 十七 十八 十九",
    tensFromTwenty: "二十 三十 四十 五十",
    compound: "{{tens}}{{ones}}",
    quantityTwo: "兩",
    separator: "",
    hours_other: "{{words}}小時",
    minutes_other: "{{words}}分",
    wholeMinutes_other: "{{words}}分鐘",
    seconds_other: "{{words}}秒",
  },
  lastAmount: "上一劑 {{amount}}",
  repeatConditions: {
    amiodaroneArrest: "若 VF/pVT 持續",
    lidocaineArrest: "若 VF/pVT 持續",
    atropineBradycardia: "若仍不穩定",
    adenosineStandard: "若心律未恢復",
    diltiazemRateControl: "若心跳仍過快",
    verapamilRateControl: "若心跳仍過快",
    metoprololRateControl: "若心跳仍過快",
    epinephrineAnaphylaxis: "若全身性過敏持續，IM",
    naloxoneOverdose: "若呼吸仍不正常",
  },
  soundCheck: "急救時會聽到這個語音。",
};
