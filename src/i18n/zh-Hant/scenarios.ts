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
      story: "{{ageYears}} 歲女性因胸痛住院，坐起時臉色發白、幾乎暈厥。",
      clues: ["胸痛再度出現，並延伸到下顎。", "今早的心電圖有新出現的下壁 ST 段上升。"],
      treatment: "聯絡緊急心導管檢查。",
    },
    completeBlock: {
      title: "在家反覆昏倒",
      sequence: "三度阻滯 → VF → Asystole → PEA",
      story: "{{ageYears}} 歲男性早餐後已昏倒三次而送醫，目前嗜睡、四肢冰冷。",
      clues: ["女兒說他最近常吃錯藥。", "一個月份的乙型阻斷劑一週就吃完了。"],
      treatment: "給予 Glucagon 或高劑量 Insulin。",
    },
    unstableVt: {
      title: "心肌梗塞後心悸",
      sequence: "不穩定 VT → VF → PEA",
      story: "{{ageYears}} 歲男性心肌梗塞後第二天，突然心悸並有壓迫性胸痛。",
      clues: ["兩天前放了支架，之後吃的藥都吐掉了。", "發作前的監測顯示前壁 ST 段上升。"],
      treatment: "聯絡緊急心導管檢查。",
    },
    stableSvt: {
      title: "檢傷時心跳飛快",
      sequence: "PSVT → PEA → VF",
      story: "{{ageYears}} 歲女性因突發心悸步入急診，沒有氣喘，也未服用任何藥物。",
      clues: ["她昨天剛搭長途飛機，左小腿腫脹。", "超音波顯示右心室擴大。"],
      treatment: "給予 Alteplase。",
    },
    refractoryVf: {
      title: "走廊上突然倒地",
      sequence: "可電擊心律：VF → PEA",
      story: "{{ageYears}} 歲男性訪客抓著胸口，在您面前倒下。",
      clues: ["太太說他已經胸痛一小時。", "他有抽菸，爬樓梯時會心絞痛。"],
      treatment: "聯絡緊急心導管檢查。",
    },
    hypovolemicPea: {
      title: "手術後出血",
      sequence: "不可電擊心律：PEA → Asystole → VF",
      story: "{{ageYears}} 歲女性在髖部手術當晚被發現沒有反應，引流瓶滿是鮮血。",
      clues: ["臉色蒼白，大腿緊繃腫脹。", "超音波顯示心臟空虛、下腔靜脈塌陷。"],
      treatment: "輸液或輸血，並止血。",
    },
    mobitzTwo: {
      title: "瓣膜置換後頭暈",
      sequence: "Mobitz II → VF → Asystole",
      story: "{{ageYears}} 歲男性，經導管置換主動脈瓣六小時後覺得快要昏倒。",
      clues: ["頸靜脈怒張，呼吸音清晰。", "超音波顯示心臟周圍有積液。"],
      treatment: "心包膜穿刺引流。",
    },
    hyperkalemia: {
      title: "虛弱到站不起來",
      sequence: "交界性逸搏 → VF → PEA",
      story: "{{ageYears}} 歲男性，兩天來愈來愈無力，被抬進急診。",
      clues: ["手臂有洗腎廔管，已經兩次沒去透析。", "救護車上的心電圖有高尖的 T 波。"],
      treatment: "給予鈣劑。",
    },
    unstableAf: {
      title: "半夜喘不過氣",
      sequence: "不穩定的心房顫動 → VF → PEA",
      story: "{{ageYears}} 歲女性，因突發心悸醒來，喘不過氣。",
      clues: ["口邊有粉紅色泡沫，嘴唇發紫。", "用甦醒球給氣時，胸部幾乎沒有起伏。"],
      treatment: "建立呼吸道，並給氧通氣。",
    },
    torsades: {
      title: "嘔吐後倒下",
      sequence: "尖端扭轉型心室頻脈 → PEA",
      story: "{{ageYears}} 歲女性，因嘔吐多日住院，和您說話時突然癱倒。",
      clues: ["平時服用利尿劑，已打過三劑止吐藥。", "上一張心電圖的 T 波平坦，並有 U 波。"],
      treatment: "依所屬單位規範補充鉀離子。",
    },
    opioidAsystole: {
      title: "倒在洗手間",
      sequence: "Asystole → VF",
      story: "{{ageYears}} 歲男性，被發現倒在訪客洗手間，全身發紺、沒有呼吸。",
      clues: ["瞳孔如針尖般縮小。", "身體下方有一支用過的針筒。"],
      treatment: "給予通氣，並在不妨礙 CPR 的前提下給予 Naloxone。",
    },
    pneumothorax: {
      title: "放中心靜脈導管後呼吸困難",
      sequence: "竇性心搏過速 → PEA → pVT",
      story: "{{ageYears}} 歲女性，放置中心靜脈導管半小時後呼吸極度費力。",
      clues: ["右側胸部沒有起伏。", "右側聽不到呼吸音。"],
      treatment: "針刺減壓。",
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
      short: "竇性過緩",
    },
    completeBlock: {
      title: "寬 QRS 的三度阻滯",
      cue: "叫喚時病人才會睜眼。",
      actions: [
        "給氧、監視器、IV 與 12 導程心電圖",
        "略過 Atropine",
        "開始 TCP，以股動脈脈搏確認奪取",
      ],
      short: "三度阻滯",
    },
    unstableVt: {
      title: "有脈搏的不穩定 VT",
      cue: "病人意識混亂、皮膚濕冷。",
      actions: ["給氧、監視器與 IV；情況允許時鎮靜", "以 {{joules.monomorphicVt}} J 同步整流"],
      short: "不穩定 VT",
    },
    stableSvt: {
      title: "穩定的 PSVT",
      cue: "病人意識清楚，沒有胸痛。",
      actions: [
        "監視器、IV 與 12 導程心電圖",
        "改良式 Valsalva",
        "Adenosine 先給 {{firstDose.adenosineStandard}}，再給 {{laterDose.adenosineStandard}}",
      ],
      short: "穩定 PSVT",
    },
    unstableSvt: {
      title: "不穩定的 PSVT",
      cue: "心律未恢復，病人開始嗜睡。",
      actions: ["辨識出病人已不穩定", "以 {{joules.svt}} J 同步整流"],
      short: "不穩定",
    },
    persistentPvt: {
      title: "無脈性 VT",
      cue: "病人沒有反應。第 3 次電擊後，於下一次分析心律時進入下一階段。",
      actions: PERSISTENT_SHOCKABLE_ACTIONS,
      short: "pVT",
    },
    persistentVf: {
      title: "持續的 VF",
      cue: "病人沒有反應。第 3 次電擊後，於下一次分析心律時進入下一階段。",
      actions: PERSISTENT_SHOCKABLE_ACTIONS,
      short: "VF",
    },
    vf: {
      title: "VF",
      cue: "波形變得雜亂。電擊一次後，於下一次分析心律時進入下一階段。",
      actions: ["確認大家都離開後電擊", "立即繼續 CPR 2 分鐘"],
      short: "VF",
    },
    pea: {
      title: "PEA",
      cue: "監視器上有 QRS，但摸不到脈搏，持續兩輪。",
      actions: NON_SHOCKABLE_ACTIONS,
      short: "PEA",
    },
    asystole: {
      title: "Asystole",
      cue: "波形呈一直線，導程都已接妥，持續兩輪。",
      actions: NON_SHOCKABLE_ACTIONS,
      short: "Asystole",
    },
    rosc: {
      title: "ROSC",
      cue: "EtCO₂ 突然上升，摸得到脈搏。病人無法遵從指令。",
      actions: [
        "量血壓與 SpO₂，做 12 導程心電圖並抽血",
        "建立呼吸道並監測 EtCO₂",
        "說出治療目標，規劃目標體溫管理",
      ],
      short: "ROSC",
    },
    pvt: {
      title: "無脈性 VT",
      short: "pVT",
      cue: "QRS 變得又快又寬。電擊一次後，於下一次分析心律時進入下一階段。",
      actions: ["確認大家都離開，非同步電擊", "立即恢復 CPR 2 分鐘"],
    },
    torsades: {
      title: "無脈性尖端扭轉型心室頻脈",
      short: "尖端扭轉",
      cue: "病人沒有反應。第 2 次電擊後，於下一次分析心律時進入下一階段。",
      actions: [
        "非同步電擊，每次之後 CPR 2 分鐘",
        "Magnesium {{firstDose.magnesiumArrest}}，不給 Amiodarone",
        "第 2 次電擊後：Epinephrine {{firstDose.epinephrineArrest}}",
      ],
    },
    junctionalEscape: {
      title: "交界性逸搏",
      short: "交界性逸搏",
      cue: "他意識混亂，四肢無力。",
      actions: [
        "給氧、監視器、IV 與 12 導程心電圖",
        "Atropine {{firstDose.atropineBradycardia}} IV",
        "準備 TCP 或藥物滴注，並尋找病因",
      ],
    },
    mobitzTwo: {
      title: "Mobitz II 阻滯",
      short: "Mobitz II",
      cue: "他臉色灰白，意識斷斷續續。",
      actions: [
        "給氧、監視器、IV 與 12 導程心電圖",
        "略過 Atropine",
        "啟動 TCP，並以股動脈脈搏確認奪取",
      ],
    },
    unstableAf: {
      title: "不穩定的心房顫動",
      short: "心房顫動",
      cue: "她嗜睡，雙手冰冷。",
      actions: [
        "給氧、監視器與 IV；情況允許時給予鎮靜",
        "同步整流 {{joules.atrialFibrillation}} J",
      ],
    },
    sinusTachycardia: {
      title: "竇性心搏過速",
      short: "竇性過速",
      cue: "她一次只能說一個字。",
      actions: ["給氧、監視器與 IV", "不電擊，也不給抗心律不整藥物", "尋找病因"],
    },
  },
};
