/** Taps the last of the four choices, which comes just before Next. */
export async function answerDrill({ page }) {
  await page.clock.fastForward(1000);
  await page.getByRole("button").nth(-2).click();
}

export function pressKeys(keys) {
  return (app) => app.pressKeys(keys);
}

export function tapText(text, role) {
  return (app) => app.tapControl(text, role);
}

export function openLastSession(app) {
  return app.page.getByRole("button", { name: app.t("history.today") }).click();
}

export function openTab(tabKey) {
  return (app) => app.tapControl(app.t(`common.tabs.${tabKey}`), "tab");
}

export function typeText(labelKey, text) {
  return (app) => app.page.getByRole("textbox", { name: app.t(labelKey) }).fill(text);
}

/** The last-entry bar comes before the side panel's row for the same entry. */
export function openTimeline(lastEntryTime) {
  return ({ page }) =>
    page
      .getByRole("button", { name: new RegExp(`^${lastEntryTime}`) })
      .first()
      .click();
}

export function waitForText(textKey) {
  return (app) =>
    app.page.getByText(app.t(textKey)).filter({ visible: true }).last().scrollIntoViewIfNeeded();
}

export function openStep(protocolId, nodeId) {
  return [...openAlgorithm(protocolId), "algorithms.allSteps", `steps.${nodeId}.title`];
}

export function openAlgorithm(protocolId) {
  return [
    openTab("protocols"),
    (app) =>
      app.tapControl(`${app.t("algorithms.name")}, ${app.t(`protocols.names.${protocolId}`)}`),
  ];
}

export async function swipeRowLeft(page, row) {
  await page.getByTestId("swipeable-row").first().waitFor();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

export const OPEN_GLUCAGON = [openTab("drugs"), tapText("Glucagon")];
