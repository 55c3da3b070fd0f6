import type { end as source } from "../en/end";
import type { Translation } from "../translation";

export const end: Translation<typeof source> = {
  title: "結束紀錄",
  subtitle: "結束後只能修改備註",
  chooseOutcome: "請先選擇結果",
  idleSubtitle: "將結束於最後一筆（{{time}}）",
  keepOpen: "繼續記錄",
  stopCues: "僅停止提示",
  roscAt: "{{time}} ROSC",
  stoppedAt: "{{time}} 停止急救",
  whenCprStopped: "最後停止 CPR 的時間",
  now: "現在，點選可更改",
  changed: "依您設定的時間",
  asLogged: "依紀錄",
  stillInArrest: "仍為心跳停止",
  figuresRunToEnd: "數據計算至結束紀錄為止",
  amountMissing: "未記錄劑量",
  details: {
    title: "目擊、監測與地點",
    optional: "選填",
    witnessed: "有目擊",
    unwitnessed: "無目擊",
    monitored: "有監測",
    unmonitored: "無監測",
    location: "地點類型",
    locations: {
      ward: "病房",
      emergency: "急診",
      criticalCare: "加護病房",
      procedureRoom: "手術或檢查室",
      outOfHospital: "院外",
      other: "其他",
    },
  },
};
