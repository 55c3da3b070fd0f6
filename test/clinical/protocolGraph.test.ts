import { getNode, NODES, PROTOCOLS } from "../../src/protocols/protocols";
import { parseTable } from "../support/parseTable";

/**
 * Transcribed from each protocol's source, not from the graph. Columns: step, what it orders, and
 * `answer>step` for each of its answers. A comma separates alternatives, and `+` an added drug.
 */
const EXPECTED_STEPS = {
  "AHA 2025 part 7, first assessment": `
    assessResponse | | unresponsive>assessPulse responsive>assessRate
    assessPulse | | noPulse>assessRhythm gaspingOrUnsure>assessRhythm pulseNotBreathing>foundRespiratoryArrest pulseAndBreathing>assessRate
    assessRhythm | | shockable>foundShockable nonShockable>foundNonShockable
    foundShockable | | openProtocol>arrestShockFirst
    foundNonShockable | | openProtocol>arrestEpinephrine
    foundRespiratoryArrest | naloxoneOverdose | pulseAndBreathing>assessRate noPulse>assessRhythm
    assessRate | | slowRate>foundBradycardia normalRate>foundNormalRate fastRate>foundTachycardia
    foundBradycardia | | openProtocol>bradyRate
    foundNormalRate | | reassess>assessResponse
    foundTachycardia | | openProtocol>tachySinus`,
  "AHA 2025 part 9, cardiac arrest": `
    arrestStart | | next>arrestRhythm
    arrestRhythm | | shockable>arrestShockFirst nonShockable>arrestEpinephrine
    arrestShockFirst | unsynchronized deviceSetting | shockable>arrestShockSecond nonShockable>arrestEpinephrine rosc>roscAirway
    arrestShockSecond | unsynchronized deviceSetting + epinephrineArrest | shockable>arrestShockThird nonShockable>arrestContinue rosc>roscAirway
    arrestShockThird | unsynchronized deviceSetting + amiodaroneArrest,lidocaineArrest | shockable>arrestShockSecond nonShockable>arrestContinue rosc>roscAirway
    arrestEpinephrine | epinephrineArrest | shockable>arrestShockFirst nonShockable>arrestCauses rosc>roscAirway
    arrestCauses | | shockable>arrestShockFirst nonShockable>arrestContinue rosc>roscAirway
    arrestContinue | epinephrineArrest | shockable>arrestShockFirst nonShockable>arrestCauses rosc>roscAirway
    arrestAirway | | reassess>arrestRhythm
    arrestCircumstances | | reassess>arrestRhythm
    arrestDuration | | reassess>arrestRhythm`,
  "AHA 2025 part 9, tachycardia and cardioversion": `
    tachySinus | | sinusTachycardia>tachySinusCare notSinus>tachyPolymorphic
    tachySinusCare | | settling>tachyMonitor stillFast>tachySinus
    tachyPolymorphic | | polymorphicVt>polymorphicShock notPolymorphic>tachyStability
    tachyStability | | unstable>cardioversionRhythm stable>tachyQrsWidth
    tachyQrsWidth | | narrowQrs>narrowRegularity wideQrs>wideRegularity
    narrowRegularity | | narrowRegular>svtVagal narrowIrregular>narrowIrregularRhythm
    wideRegularity | | wideRegular>vtAssume wideIrregular>wideIrregularRhythm
    cardioversionRhythm | | atrialFibrillation>cardiovertAf atrialFlutter>cardiovertFlutter svt>cardiovertSvt monomorphicVt>cardiovertVt polymorphicVt>polymorphicShock
    cardiovertAf | synchronized 200 | converted>afAnticoagulation notConverted>cardioversionRetry turnedToVf>arrestShockFirst
    cardiovertFlutter | synchronized 200 | converted>afAnticoagulation notConverted>cardioversionRetry turnedToVf>arrestShockFirst
    cardiovertSvt | synchronized 100 | converted>tachyMonitor notConverted>cardioversionRetry turnedToVf>arrestShockFirst
    cardiovertVt | synchronized 100 | converted>tachyMonitor notConverted>cardioversionRetry turnedToVf>arrestShockFirst
    cardioversionRetry | synchronized higher | converted>tachyMonitor notConverted>cardioversionRefractory turnedToVf>arrestShockFirst
    cardioversionRefractory | | converted>tachyMonitor notConverted>cardioversionRetry turnedToVf>arrestShockFirst
    afAnticoagulation | | fastAgain>tachySinus nowSlow>bradyCompromise
    tachyMonitor | | fastAgain>tachySinus nowSlow>bradyCompromise`,
  "AHA 2025 part 9, narrow QRS; SVT guideline 2015; AF guideline 2023": `
    svtVagal | | converted>tachyMonitor notConverted>adenosineCheck
    adenosineCheck | | asthma>svtAsthma conductionDisease>svtConductionDisease transplant>adenosineTransplant centralLine>adenosineCentralLine interactingDrug>adenosineInteraction noException>adenosineGive
    adenosineGive | adenosineStandard | converted>tachyMonitor bothDosesFailed>svtNodalBlocker revealsFlutter>afProfile
    adenosineTransplant | adenosineTransplant | converted>tachyMonitor notConverted>cardiovertSvt revealsFlutter>afProfile
    adenosineCentralLine | adenosineCentralLine | converted>tachyMonitor notConverted>cardiovertSvt revealsFlutter>afProfile
    adenosineInteraction | adenosineInteraction | converted>tachyMonitor notConverted>cardiovertSvt revealsFlutter>afProfile
    svtNodalBlocker | diltiazemRateControl,verapamilRateControl,metoprololRateControl,esmololRateControl | converted>tachyMonitor notConverted>cardiovertSvt
    svtAsthma | diltiazemRateControl,verapamilRateControl | converted>tachyMonitor notConverted>cardiovertSvt
    svtConductionDisease | | converted>tachyMonitor notConverted>cardiovertSvt
    narrowIrregularRhythm | | atrialFibrillation>afProfile atrialFlutter>afProfile multifocalAtrial>multifocalCare
    afProfile | | knownPreexcitation>preexcitedAf heartFailure>afHeartFailure criticallyIll>afAmiodarone noException>afRateControl
    afRateControl | diltiazemRateControl,verapamilRateControl,metoprololRateControl,esmololRateControl | rateControlled>afStrokeRisk stillFast>afAddOn
    afHeartFailure | amiodaroneRateControl,digoxinRateControl | rateControlled>afStrokeRisk stillFast>afAddOn
    afAmiodarone | amiodaroneRateControl | rateControlled>afStrokeRisk stillFast>afAddOn
    afAddOn | digoxinRateControl | rateControlled>afStrokeRisk stillFast>tachyStability
    afStrokeRisk | | fastAgain>tachySinus nowSlow>bradyCompromise
    multifocalCare | | settling>tachyMonitor stillFast>narrowIrregularRhythm`,
  "AHA 2025 part 9, wide QRS": `
    vtAssume | | tryAdenosine>vtAdenosineCheck antiarrhythmicInfusion>vtInfusion
    vtAdenosineCheck | | exceptionApplies>vtInfusion noException>vtAdenosine
    vtAdenosine | adenosineStandard | converted>tachyMonitor notConverted>vtInfusion
    vtInfusion | amiodaroneWideComplex,procainamideWideComplex | converted>tachyMonitor notConverted>cardiovertVt
    wideIrregularRhythm | | polymorphicVt>polymorphicShock preexcitedAf>preexcitedAf bundleBranchAf>bundleBranchAf
    preexcitedAf | synchronized 200 | converted>afAnticoagulation notConverted>cardioversionRetry turnedToVf>arrestShockFirst
    bundleBranchAf | | ruledOut>afProfile notRuledOut>preexcitedAf
    polymorphicShock | unsynchronized maximum | converted>polymorphicQt notConverted>polymorphicShock pulseLost>arrestStart
    polymorphicQt | | longQt>torsadesCare normalQt>ischemicVtCare
    torsadesCare | magnesiumWithPulse | noRecurrence>tachyMonitor sustainedRun>polymorphicShock
    ischemicVtCare | lidocaineWithPulse,amiodaroneWideComplex | noRecurrence>tachyMonitor sustainedRun>polymorphicShock`,
  "AHA 2025 part 9, bradycardia; ERC 2025 for the atropine exceptions; course teaching for pacing": `
    bradyRate | | tooSlow>bradyCompromise normalForPatient>bradyObserve
    bradyCompromise | | compromised>bradySupport notCompromised>bradyAsystoleRisk
    bradyAsystoleRisk | | asystoleRisk>bradyPadsOn lowRisk>bradyObserve
    bradyObserve | | reassess>bradyCompromise
    bradyPadsOn | | compromised>bradySupport notCompromised>bradyTransvenous
    bradySupport | | compromised>atropineCheck notCompromised>bradyAsystoleRisk
    atropineCheck | | infranodalBlock>atropineSkip transplant>bradyTransplant noAccess>pacingStart noException>atropineGive
    atropineGive | atropineBradycardia | improved>bradyAsystoleRisk notImproved>bradySecondLine
    atropineSkip | | pacing>pacingStart infusion>bradyInfusion
    bradyTransplant | | pacing>pacingStart infusion>bradyInfusion
    bradySecondLine | | pacing>pacingStart infusion>bradyInfusion
    bradyInfusion | dopamineBradycardia,epinephrineBradycardia | improved>bradyTransvenous addPacing>pacingStart bothFailed>bradyTransvenous
    pacingStart | | electricalCapture>pacingMechanicalCapture noCapture>pacingNoCapture
    pacingElectricalCapture | | electricalCapture>pacingMechanicalCapture noCapture>pacingNoCapture
    pacingMechanicalCapture | | pulseMatches>pacingMargin pulseSlower>pacingNoCapture pulseLost>arrestStart
    pacingMargin | | improved>bradyTransvenous addInfusion>bradyInfusion bothFailed>bradyTransvenous
    pacingNoCapture | | recheckCapture>pacingElectricalCapture infusion>bradyInfusion
    bradyTransvenous | | notCompromised>bradyObserve compromised>bradySecondLine bothFailed>bradyCauses`,
  "bradycardia guideline 2018, conduction blocks": `
    blockGuide | | everyPConducts>blockPrInterval someDropped>blockDropPattern dissociated>blockComplete noPWaves>blockJunctional
    blockPrInterval | | normalPr>blockSinus longPr>blockFirstDegree
    blockDropPattern | | lengtheningPr>blockMobitzOne fixedPr>blockMobitzTwo everySecondP>blockTwoToOne
    blockSinus | | compromised>bradySupport notCompromised>bradyAsystoleRisk
    blockJunctional | | compromised>bradySupport notCompromised>bradyAsystoleRisk
    blockFirstDegree | | compromised>bradySupport notCompromised>bradyAsystoleRisk
    blockMobitzOne | | compromised>bradySupport notCompromised>bradyAsystoleRisk
    blockMobitzTwo | | compromised>atropineSkip notCompromised>bradyPadsOn
    blockTwoToOne | | compromised>bradySupport notCompromised>bradyAsystoleRisk
    blockComplete | | compromised>bradySupport notCompromised>bradyPadsOn`,
  "AHA 2025 part 10, poisoning; ERC 2025, hyperkalemia": `
    bradyCauses | | hyperkalemia>hyperkalemiaCalcium betaBlocker>betaBlockerPoisoning calciumBlocker>calciumBlockerPoisoning digoxin>digoxinPoisoning otherCause>bradyOtherCauses
    hyperkalemiaCalcium | calciumGluconateHyperkalemia,calciumChlorideHyperkalemia | improved>hyperkalemiaShift repeatCalcium>hyperkalemiaCalcium
    hyperkalemiaShift | insulinHyperkalemia | improved>bradyObserve notImproved>bradyCompromise
    betaBlockerPoisoning | insulinPoisoning + glucagonPoisoning | improved>bradyObserve notImproved>bradyCompromise
    calciumBlockerPoisoning | insulinPoisoning + calciumGluconatePoisoning,calciumChloridePoisoning | improved>bradyObserve notImproved>bradyCompromise
    digoxinPoisoning | | improved>bradyObserve notImproved>bradyCompromise
    bradyOtherCauses | | improved>bradyObserve notImproved>bradyCompromise`,
  "AHA 2025 part 11": `
    roscAirway | | adequatePressure>roscEcg lowPressure>roscVasopressor
    roscVasopressor | norepinephrinePostRosc,epinephrinePostRosc,dopaminePostRosc | adequatePressure>roscEcg lowPressure>roscVasopressor
    roscEcg | | angiographyIndicated>roscAngiography noException>roscCommands
    roscAngiography | | followsCommands>roscCriticalCare noCommands>roscTemperature
    roscCommands | | followsCommands>roscCriticalCare noCommands>roscTemperature
    roscTemperature | | next>roscCriticalCare
    roscCriticalCare | | reassess>roscAirway`,
};

const EXPECTED_DETERIORATIONS = parseTable(`
  assessment | pulseLost>arrestStart unresponsive>assessPulse
  cardiacArrest |
  tachycardia | pulseLost>arrestStart polymorphicVt>polymorphicShock nowUnstable>cardioversionRhythm
  bradycardia | pulseLost>arrestStart nowUnstable>bradySupport atropineFailed>bradySecondLine
  postRosc | pulseLost>arrestStart lowPressure>roscVasopressor
`);

function formatEdges(options) {
  return options.map(({ answerId, nextId }) => `${answerId}>${nextId}`).join(" ");
}

function formatOrders({ shock, regimenIds, additionalRegimenIds }) {
  const shockText =
    shock && `${shock.isSynchronized ? "synchronized" : "unsynchronized"} ${shock.energyJoules}`;
  return [shockText, regimenIds, additionalRegimenIds].filter(Boolean).join(" + ");
}

it("has an expected row for every step", () => {
  const expectedIds = Object.values(EXPECTED_STEPS)
    .flatMap(parseTable)
    .map(([nodeId]) => nodeId);

  expect(NODES.map((node) => node.id).sort()).toEqual(expectedIds.sort());
});

describe.each(Object.entries(EXPECTED_STEPS))("%s", (_source, table) => {
  it.each(parseTable(table))("%s matches its row", (nodeId, expectedOrders, expectedEdges) => {
    const node = getNode(nodeId);

    expect([formatOrders(node), formatEdges(node.options)]).toEqual([
      expectedOrders,
      expectedEdges,
    ]);
  });
});

it.each(EXPECTED_DETERIORATIONS)(
  '"Getting worse" in %s follows AHA 2025 part 9',
  (protocolId, expected) => {
    expect(formatEdges(PROTOCOLS[protocolId].deteriorations)).toBe(expected);
  },
);
