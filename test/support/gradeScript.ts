import { buildRecord } from "../../dev/samples/buildRecord";
import { gradeMegacode } from "../../src/megacode/scoring";
import { getLastEntryMs } from "../../src/record/sessionRecord";

/** Grades a run that ends at its last entry. */
export function gradeScript(scenarioId, script, marks) {
  const record = buildRecord({ scenarioId, script, marks });
  return gradeMegacode(record, getLastEntryMs(record));
}
