import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import subsetFont from "subset-font";
import { DRUGS } from "../src/drugs/drugs";
import { REGIMEN_TABLE } from "../src/drugs/regimens";
import { zhHant } from "../src/i18n/zh-Hant";
import { REFERENCES } from "../src/references/references";
import { MEDICAL_GLYPHS } from "../src/ui/tokens";

const PACKAGE_DIRECTORY = "node_modules/@expo-google-fonts";
const ICON_DIRECTORY = "node_modules/@mdi/font";
const OUTPUT_DIRECTORY = "assets/fonts";

const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
/** Characters that components write outside the string files. */
const INTERFACE_CHARACTERS = "繁體中文·•×→—–−↑↓…\u00A0\u2003";

async function writeSubset(sourcePath: string, characters: string): Promise<void> {
  const subset = await subsetFont(readFileSync(sourcePath), characters, { targetFormat: "sfnt" });
  writeFileSync(path.join(OUTPUT_DIRECTORY, path.basename(sourcePath)), subset);
}

/** Cuts the two large fonts down to the characters that the app shows. Typed text uses the system font. */
async function generateFonts(): Promise<void> {
  const text =
    PRINTABLE_ASCII +
    INTERFACE_CHARACTERS +
    JSON.stringify([zhHant, DRUGS, REGIMEN_TABLE, REFERENCES]);
  const characters = [...new Set(text)].sort().join("");
  writeFileSync(
    `${OUTPUT_DIRECTORY}/NotoSansTC-characters.json`,
    `${JSON.stringify(characters)}\n`,
  );
  for (const weight of ["500Medium", "700Bold"])
    await writeSubset(`${PACKAGE_DIRECTORY}/noto-sans-tc/${weight}/NotoSansTC_${weight}.ttf`, text);
  await writeSubset(
    `${ICON_DIRECTORY}/fonts/materialdesignicons-webfont.ttf`,
    String.fromCodePoint(...Object.values(MEDICAL_GLYPHS)),
  );
  copyFileSync(`${ICON_DIRECTORY}/LICENSE`, `${OUTPUT_DIRECTORY}/LICENSE-MaterialDesignIcons.txt`);
  copyFileSync(
    `${PACKAGE_DIRECTORY}/noto-sans-tc/LICENSE_FONT`,
    `${OUTPUT_DIRECTORY}/LICENSE-NotoSansTC.txt`,
  );
  copyFileSync(`${PACKAGE_DIRECTORY}/inter/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/LICENSE-Inter.txt`);
}

void generateFonts();
