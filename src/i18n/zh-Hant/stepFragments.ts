/** Text that several protocol steps share. */

export const INSTABILITY_SIGNS = ["低血壓", "急性意識改變", "休克徵象", "缺血性胸痛", "急性心衰竭"];

export const REGULARITY_QUESTION = { title: "心律是否規則？", body: "比較整段心電圖的 R–R 間距。" };

export const CARDIOVERSION_PROCEDURE = {
  points: [
    "備妥血氧機、抽吸設備、IV 與插管用物",
    "情況允許時，依所屬單位規範給予鎮靜",
    "按下 SYNC，確認每個 R 波上都有標記",
    "充電，確認大家都離開",
    "按住電擊鈕直到放電",
  ],
  question: "檢查心律與脈搏",
};

export const REDUCED_ADENOSINE = {
  body: "小劑量可能就足夠。追加前請先會診專科醫師。",
  doNotGive: ["標準劑量", "顯現心房撲動或心房顫動後再追加"],
  question: "心律是否恢復？",
};

export const HIGH_DOSE_INSULIN_WARNING =
  "Insulin 務必併用葡萄糖，並監測血糖、血鉀與輸液量。這不是治療高血鉀的劑量。";
