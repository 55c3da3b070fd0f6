import { expect } from "@playwright/test";
import { parse } from "csv-parse/sync";
import { swipeRowLeft } from "./catalog/steps";
import { test } from "./support/previewTest";

test("a History row can be swiped away", async ({ app, page }) => {
  await app.openApp({ query: "samples" });
  await app.tapControl("History", "tab");
  await swipeRowLeft(page, app.getControl("Student 4"));
  await app.tapControl("Delete");
  await app.tapControl("Delete");
  await expect(page.getByText(/^Student \d/)).toHaveText(["Student 3"]);
});

test("an exported CSV downloads and parses", async ({ app }) => {
  await app.openApp({ query: "samples" });
  await app.tapControl("VF arrest");
  const rows = parse(await app.downloadExport("Export CSV"), { bom: true, columns: true });
  expect(rows[3]).toEqual({
    offset: "00:00:46",
    clock_time: expect.stringMatching(/^2027-01-09T13:3\d:\d\d\+08:00$/),
    type: "shock",
    detail: "Shock 200 J",
  });
});

test("a Megacode can be run, scored and exported", async ({ app, page }) => {
  await app.openApp();
  await app.tapControl("Start Megacode");
  await page.getByRole("textbox").fill("Student 8");
  await app.tapControl("Collapse in the corridor", "radio");
  for (const name of [
    "Start scenario",
    "Start CPR",
    "Pause CPR",
    "VF",
    "Log 200 J",
    "Resume CPR",
    "Next",
    "Student 8",
  ]) {
    await app.tapControl(name);
  }
  await app.tapControl("Gives everyone a role", "checkbox");
  for (const name of ["Close", "End", "End and score"]) await app.tapControl(name);
  await app.tapControl("Has each order read back", "checkbox");
  await app.tapControl("Save score");
  await app.tapControl("Save as not met");
  expect(await app.downloadExport("Export text")).toMatch(
    /TRAINING.*Student: Student 8.*Not passed.*Leadership: 10\/20/s,
  );
});

test("swiping a second History row closes the first", async ({ app, page }) => {
  await app.openApp({ query: "samples" });
  await app.tapControl("History", "tab");
  const { x } = await app.getControl("Student 4").boundingBox();
  await swipeRowLeft(page, app.getControl("Student 4"));
  await swipeRowLeft(page, app.getControl("Student 3"));

  await expect
    .poll(async () => (await app.getControl("Student 4").boundingBox()).x)
    .toBeCloseTo(x, 0);
});
