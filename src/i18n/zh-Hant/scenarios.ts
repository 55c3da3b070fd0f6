import type { scenarios as source } from "../en/scenarios";
import type { Translation } from "../translation";

const PERSISTENT_SHOCKABLE_ACTIONS = [
  "非同步電擊，每次電擊後 CPR 2 分鐘",
  "第 2 次電擊後：Epinephrine {{firstDose.epinephrineArrest}}",
  "第 3 次電擊後：Amiodarone {{firstDose.amiodaroneArrest}} 或 Lidocaine",
];

const NON_SHOCKABLE_ACTIONS = [
  "CPR 2 分鐘，不電擊",
  "每 3–5 分鐘給 Epinephrine {{firstDose.epinephrineArrest}}",
  "說出可逆病因",
];

export const scenarios: Translation<typeof source> = {
  cases: {
    sinusBradycardia: {
      title: "病房內幾乎暈厥",
      sequence: "心搏過緩 → pVT → PEA",
      story: "68 歲女性因胸痛住院，坐起時臉色發白、幾乎暈厥。",
    },
    completeBlock: {
      title: "在家反覆昏倒",
      sequence: "三度阻滯 → VF → Asystole → PEA",
      story: "79 歲男性早餐後已昏倒三次而送醫，目前嗜睡、四肢冰冷。",
    },
    unstableVt: {
      title: "心肌梗塞後心悸",
      sequence: "不穩定 VT → VF → PEA",
      story: "61 歲男性心肌梗塞後第二天，突然心悸並有壓迫性胸痛。",
    },
    stableSvt: {
      title: "檢傷時心跳飛快",
      sequence: "PSVT → PEA → VF",
      story: "57 歲女性因突發心悸步入急診，沒有氣喘，也未服用任何藥物。",
    },
    refractoryVf: {
      title: "走廊上突然倒地",
      sequence: "可電擊心律：VF → PEA",
      story: "54 歲男性訪客抓著胸口，在您面前倒下。",
    },
    hypovolemicPea: {
      title: "手術後出血",
      sequence: "不可電擊心律：PEA → Asystole → VF",
      story: "72 歲女性在髖部手術當晚被發現沒有反應，引流瓶滿是鮮血。",
    },
  },
  stages: {
    sinusBradycardia: {
      title: "竇性心搏過緩",
      cue: "病人冒冷汗，回答遲緩。",
      actions: [
        "給氧、監視器、IV 與 12 導程心電圖",
        "Atropine {{firstDose.atropineBradycardia}} IV",
        "備妥 TCP 或藥物滴注",
      ],
    },
    completeBlock: {
      title: "寬 QRS 的三度阻滯",
      cue: "叫喚時病人才會睜眼。",
      actions: [
        "給氧、監視器、IV 與 12 導程心電圖",
        "略過 Atropine",
        "開始 TCP，以股動脈脈搏確認奪取",
      ],
    },
    unstableVt: {
      title: "有脈搏的不穩定 VT",
      cue: "病人意識混亂、皮膚濕冷。",
      actions: ["給氧、監視器與 IV；情況允許時鎮靜", "以 {{joules.monomorphicVt}} J 同步整流"],
    },
    stableSvt: {
      title: "穩定的 PSVT",
      cue: "病人意識清楚，沒有胸痛。",
      actions: [
        "監視器、IV 與 12 導程心電圖",
        "改良式 Valsalva",
        "Adenosine 先給 {{firstDose.adenosineStandard}}，再給 {{laterDose.adenosineStandard}}",
      ],
    },
    unstableSvt: {
      title: "不穩定的 PSVT",
      cue: "心律未恢復，病人開始嗜睡。",
      actions: ["辨識出病人已不穩定", "以 {{joules.svt}} J 同步整流"],
    },
    persistentPvt: {
      title: "無脈性 VT",
      cue: "病人沒有反應。電擊兩次後心律仍未改變。",
      actions: PERSISTENT_SHOCKABLE_ACTIONS,
    },
    persistentVf: {
      title: "持續的 VF",
      cue: "病人沒有反應。電擊兩次後心律仍未改變。",
      actions: PERSISTENT_SHOCKABLE_ACTIONS,
    },
    vf: {
      title: "VF",
      cue: "波形變得雜亂。電擊一次後心律改變。",
      actions: ["確認大家都離開後電擊", "立即繼續 CPR 2 分鐘"],
    },
    pea: {
      title: "PEA",
      cue: "監視器上有 QRS，但摸不到脈搏，持續兩輪。",
      actions: NON_SHOCKABLE_ACTIONS,
    },
    asystole: {
      title: "Asystole",
      cue: "波形呈一直線，導程都已接妥，持續兩輪。",
      actions: NON_SHOCKABLE_ACTIONS,
    },
    rosc: {
      title: "ROSC",
      cue: "ETCO2 突然上升，摸得到脈搏。病人無法遵從指令。",
      actions: [
        "量血壓與 SpO2，做 12 導程心電圖並抽血",
        "建立呼吸道並監測 ETCO2",
        "說出治療目標，規劃目標體溫管理",
      ],
    },
  },
};
