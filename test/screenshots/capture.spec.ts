import { openScreen, SCREEN_CATALOG } from "../e2e/catalog/screenCatalog";
import { test } from "../e2e/support/previewTest";

for (const screenName of Object.keys(SCREEN_CATALOG)) {
  test(screenName, async ({ app }, { project }) => {
    await openScreen(app, screenName);
    await app.page.screenshot({ path: `screenshots/${project.name}/${screenName}.png` });
  });
}
