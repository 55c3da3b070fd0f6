/** Text that several protocol steps share. */

export const INSTABILITY_SIGNS = ["低血壓", "急性意識改變", "休克徵象", "缺血性胸痛", "急性心衰竭"];

export const REGULARITY_QUESTION = { title: "心律是否規則？", body: "比較整段心電圖的 R–R 間距。" };

export const CARDIOVERSION_PROCEDURE = {
  points: ["按下 SYNC，確認每個 R 波上都有標記", "充電，確認大家都離開", "按住電擊鈕直到放電"],
  question: "檢查心律與脈搏",
};

export const REDUCED_ADENOSINE = {
  body: "小劑量可能就足夠。追加前請先會診專科醫師。",
  doNotGive: "標準劑量。顯現心房撲動或心房顫動後，不再追加。",
  question: "心律是否恢復？",
};

export const NODAL_BLOCKER_EXCLUSIONS =
  "兩種併用；低血壓、預激、房室傳導阻滯或竇房結病變時皆不給。寬 QRS、心衰竭或急性冠心症不給 Diltiazem、Verapamil。氣喘或失代償心衰竭不給乙型阻斷劑。";

export const HIGH_DOSE_INSULIN_WARNING =
  "Insulin 務必併用葡萄糖，並監測血糖、血鉀與輸液量。這不是治療高血鉀的劑量。";
