import type { monitor as source } from "../en/monitor";
import type { Translation } from "../translation";

export const monitor: Translation<typeof source> = {
  simulated: "第二導程 · 模擬",
  show: "顯示監視器",
  close: "關閉監視器",
  rate: "心跳",
  noReading: "無讀值",
  pause: "暫停",
  compressions: "心電圖：按壓造成規則的大幅波動，無法判讀心律",
  spikes: "電刺激之後沒有出現 QRS",
};
