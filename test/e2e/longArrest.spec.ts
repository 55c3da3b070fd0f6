import { expect } from "@playwright/test";
import { parse } from "csv-parse/sync";
import { parseTable } from "../support/parseTable";
import { test } from "./support/previewTest";

/** Columns: the minutes that pass first, then the controls. `#` marks keypad keys, and `o` a radio. */
const STEPS = parseTable(`
  0 | Start Live Session | Start CPR | Pause CPR | PEA | Resume CPR | Get IV | IV access | Log dose
  4 | Airway | Airway | o Tracheal tube | o 7.5 | Save | Log dose
  4 | Note | Blood results | # 7.1 | o Potassium | # 7.4 | Log results
  1 | Drug | More drugs | 1 g Calcium chloride
  1 | Note | Fluid or blood | # 500 | Log fluid
  4 | Pause CPR | ROSC | Vital signs | # 82 | Next | # 44 | Log vital signs
  2 | Drug | Start… Norepinephrine | # 0.1 | Save
  5 | Pulse lost: start CPR | Log dose
  3 | Pause CPR | ROSC | End | End session
`);

test("a 25-minute code is recorded with no system keyboard", async ({ app, page }) => {
  await app.openApp();

  for (const [minutes, ...controls] of STEPS) {
    await page.clock.fastForward(minutes * 60_000);
    for (const control of controls) {
      if (control.startsWith("# ")) await app.pressKeys(control.slice(2));
      else if (control.startsWith("o ")) await app.tapControl(control.slice(2), "radio");
      else await app.tapControl(control);
    }
  }

  const rows = parse(await app.downloadExport("Export CSV"), { bom: true, columns: true });
  expect(rows.filter(({ type }) => !type.startsWith("cpr")).map(({ detail }) => detail)).toEqual([
    "PEA",
    "IV access",
    "Epinephrine 1 mg [IV · Cardiac arrest]",
    "Airway placed",
    "Tracheal tube 7.5",
    "Epinephrine 1 mg [IV · Cardiac arrest]",
    "pH 7.1 · Potassium 7.4 mmol/L",
    "Calcium chloride 10% 1 g [IV · Arrest from hyperkalaemia]",
    "Crystalloid 500 mL",
    "ROSC",
    "BP 82/44 · MAP 57",
    "Norepinephrine infusion started 0.1 mcg/kg/min [IV · Low pressure after ROSC]",
    "Epinephrine 1 mg [IV · Cardiac arrest]",
    "ROSC",
  ]);
});
