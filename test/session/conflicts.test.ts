import { parseCommand } from "../../dev/samples/eventCommands";
import { REGIMEN_IDS } from "../../src/drugs/regimens";
import { findConflict } from "../../src/session/conflicts";
import { getTreatmentWarnings } from "../../src/session/treatmentWarnings";
import { parseTable } from "../support/parseTable";
import { getPatientAfter, timeCommands } from "../support/sessionBuilders";

const ADENOSINE = "adenosineStandard adenosineTransplant adenosineCentralLine adenosineInteraction";
const CALCIUM_BLOCKERS = "diltiazemRateControl verapamilRateControl";
const BETA_BLOCKERS = "metoprololRateControl esmololRateControl";
const NODAL_DRUGS = `${ADENOSINE} ${CALCIUM_BLOCKERS} ${BETA_BLOCKERS} digoxinRateControl`;
const AMIODARONE_WITH_PULSE = "amiodaroneWideComplex amiodaroneRateControl";
const AMIODARONE = `amiodaroneArrest ${AMIODARONE_WITH_PULSE}`;
const LIDOCAINE = "lidocaineArrest lidocaineWithPulse";

it.each(
  parseTable(`
  pulse, svt, stable |
  pulse, finding preexcitation | ${NODAL_DRUGS} ${AMIODARONE_WITH_PULSE}
  pulse, finding possiblePreexcitation | ${NODAL_DRUGS} ${AMIODARONE_WITH_PULSE}
  pulse, preexcitedAf, converted | ${NODAL_DRUGS} ${AMIODARONE_WITH_PULSE}
  pulse, atrialFibrillation | ${ADENOSINE}
  pulse, afOrFlutter | ${ADENOSINE}
  pulse, atrialFlutter, converted |
  pulse, monomorphicVt | ${CALCIUM_BLOCKERS}
  pulse, wideQrs | ${CALCIUM_BLOCKERS}
  pulse, bundleBranchAf | ${ADENOSINE} ${CALCIUM_BLOCKERS}
  pulse, monomorphicVt, unstable | ${ADENOSINE} ${CALCIUM_BLOCKERS} ${BETA_BLOCKERS}
  pulse, polymorphicVt | ${ADENOSINE} ${CALCIUM_BLOCKERS} ${BETA_BLOCKERS}
  pulse, finding asthma | ${ADENOSINE} ${BETA_BLOCKERS}
  pulse, finding conductionDisease | ${NODAL_DRUGS}
  pulse, sinusBradycardia | ${NODAL_DRUGS}
  pulse, pacing | ${NODAL_DRUGS}
  pulse, mobitzOne, svt | ${NODAL_DRUGS}
  pulse, svt, unstable | ${CALCIUM_BLOCKERS} ${BETA_BLOCKERS}
  pulse, vitals 89 50 | ${CALCIUM_BLOCKERS} ${BETA_BLOCKERS}
  pulse, vitals 89 50, vitals ? ? 150 | ${CALCIUM_BLOCKERS} ${BETA_BLOCKERS}
  pulse, vitals 89 50, vitals 90 50 |
  pulse, finding heartFailure | ${CALCIUM_BLOCKERS} ${BETA_BLOCKERS} procainamideWideComplex
  pulse, finding transplant | atropineBradycardia adenosineStandard
  pulse, finding centralLine | adenosineStandard
  pulse, finding interactingDrug | adenosineStandard
  pulse, finding adenosineException | adenosineStandard
  pulse, mobitzTwo | ${NODAL_DRUGS} atropineBradycardia
  pulse, completeBlock | ${NODAL_DRUGS}
  pulse, completeBlock, wideQrs | ${NODAL_DRUGS} atropineBradycardia
  pulse, twoToOneBlock, wideQrs | ${NODAL_DRUGS} atropineBradycardia
  pulse, tachycardia, wideQrs, completeBlock | ${NODAL_DRUGS}
  pulse, finding longQt | ${AMIODARONE} procainamideWideComplex
  torsades, vf | ${AMIODARONE} procainamideWideComplex
  pulse, diltiazem | verapamilRateControl ${BETA_BLOCKERS}
  pulse, verapamilRateControl | diltiazemRateControl ${BETA_BLOCKERS}
  pulse, metoprolol | ${CALCIUM_BLOCKERS} esmololRateControl
  pulse, esmololRateControl | ${CALCIUM_BLOCKERS} metoprololRateControl
  pulse, amiodaroneWideComplex | procainamideWideComplex
  pulse, procainamideWideComplex | ${AMIODARONE_WITH_PULSE}
  vf, amiodarone | lidocaineArrest
  vf, lidocaine | amiodaroneArrest
  vf, amiodarone, torsades | ${AMIODARONE} procainamideWideComplex
  pea | ${AMIODARONE} ${LIDOCAINE}
  nonShockable | ${AMIODARONE} ${LIDOCAINE}
  on, finding deepHypothermia | epinephrineArrest
  on, cause hypothermia suspected |
  on, finding cardiacSurgery | epinephrineArrest
  on, finding localAnestheticToxicity | epinephrineArrest ${LIDOCAINE} ${CALCIUM_BLOCKERS} ${BETA_BLOCKERS}
  on, finding pregnancy |
`),
)('"%s" rules out exactly its listed regimens', (commands, expected) => {
  const patient = getPatientAfter(timeCommands(commands));

  expect(REGIMEN_IDS.filter((regimenId) => findConflict(patient, regimenId)).sort()).toEqual(
    expected.split(" ").filter(Boolean).sort(),
  );
});

it.each([
  ["on", "epinephrine", []],
  ["pulse", "epinephrine", ["pulseOnRecord"]],
  ["pulse", "shock", ["pulseOnRecord"]],
  ["pulse, metoprolol", "diltiazem", ["conflict"]],
  ["amiodarone, amiodarone, pea", "amiodarone", ["conflict", "maxDoses"]],
  ["on, finding localAnestheticToxicity", "epinephrine", ["conflict"]],
  ["on, finding localAnestheticToxicity", "epinephrine 50 mcg", []],
  ["on", "shock 99", ["unusualEnergy"]],
  ["on", "shock 100", []],
  ["on", "shock 361", ["unusualEnergy"]],
  ["pulse", "cardioversion 49", ["unusualEnergy"]],
  ["pulse", "cardioversion 50", []],
])('after "%s", logging "%s" asks about %j', (commands, treatment, expected) => {
  const warnings = getTreatmentWarnings(
    getPatientAfter(timeCommands(commands)),
    parseCommand(treatment.split(" ")),
  );

  expect(warnings.map(({ kind }) => kind)).toEqual(expected);
});
