import type { strips as source } from "../en/strips";
import type { Translation } from "../translation";

export const strips: Translation<typeof source> = {
  sinus: "心電圖：規則的窄 QRS，每個之前都有 P 波",
  longQt: "心電圖：竇性心律，寬大的 T 波結束於兩次心跳的中點之後",
  sinusTachycardia: "心電圖：快而規則的窄 QRS，每個之前都有正常 P 波",
  svt: "心電圖：非常快且規則的窄 QRS，看不到 P 波",
  atrialFibrillation: "心電圖：窄 QRS 間距不規則，基線細微顫動",
  atrialFlutter: "心電圖：鋸齒狀基線，每三個撲動波後有一個窄 QRS",
  multifocalAtrial: "心電圖：不規則的窄 QRS，之前有三種不同形狀的 P 波",
  afWithBundleBranchBlock: "心電圖：形狀一致的寬 QRS，間距不規則",
  preexcitedAf: "心電圖：非常快且不規則，QRS 寬度逐拍改變",
  monomorphicVt: "心電圖：快而規則、形狀一致的寬 QRS",
  polymorphicVt: "心電圖：快速的寬 QRS，形狀逐拍改變",
  torsades: "心電圖：快速的寬 QRS，振幅忽大忽小並繞著基線扭轉",
  vf: "心電圖：雜亂的波形，沒有 QRS",
  pea: "心電圖：緩慢而成形的 QRS",
  asystole: "心電圖：幾乎呈一直線",
  sinusBradycardia: "心電圖：慢而規則的窄 QRS，每個之前都有正常 P 波",
  junctionalEscape: "心電圖：慢而規則的窄 QRS，沒有 P 波",
  firstDegreeBlock: "心電圖：每個 P 波都下傳，PR 間期固定且延長",
  mobitzOne: "心電圖：PR 間期連續三拍逐漸延長，接著脫落一個 QRS",
  mobitzTwo: "心電圖：PR 間期固定，每三拍脫落一個 QRS",
  twoToOneBlock: "心電圖：每兩個 P 波只有一個接著 QRS",
  completeBlock: "心電圖：規則的 P 波與緩慢的寬 QRS 各自出現、互不相關",
  pacedCapture: "心電圖：每個節律器電刺激後都有寬 QRS 與寬大的 T 波",
  pacedNoCapture: "心電圖：節律器電刺激後沒有 QRS，僅見緩慢且無關的自身心律",
};
