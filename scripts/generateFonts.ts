import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";
import { DRUGS } from "../src/drugs/drugs";
import { REGIMEN_TABLE } from "../src/drugs/regimens";
import { zhHant } from "../src/i18n/zh-Hant";
import { REFERENCES } from "../src/references/references";

const PACKAGE_DIRECTORY = "node_modules/@expo-google-fonts";
const OUTPUT_DIRECTORY = "assets/fonts";

const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
/** Characters that components write outside the string files. */
const INTERFACE_CHARACTERS = "繁體中文·•×→—–−↑↓…\u00A0\u2003";

/** Cuts Noto Sans TC down to the characters that the app shows. Typed text can use the system font. */
async function generateFonts(): Promise<void> {
  const text =
    PRINTABLE_ASCII +
    INTERFACE_CHARACTERS +
    JSON.stringify([zhHant, DRUGS, REGIMEN_TABLE, REFERENCES]);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const weight of ["500Medium", "700Bold"]) {
    const fileName = `NotoSansTC_${weight}.ttf`;
    const font = readFileSync(`${PACKAGE_DIRECTORY}/noto-sans-tc/${weight}/${fileName}`);
    writeFileSync(
      `${OUTPUT_DIRECTORY}/${fileName}`,
      await subsetFont(font, text, { targetFormat: "sfnt" }),
    );
  }
  copyFileSync(
    `${PACKAGE_DIRECTORY}/noto-sans-tc/LICENSE_FONT`,
    `${OUTPUT_DIRECTORY}/LICENSE-NotoSansTC.txt`,
  );
  copyFileSync(`${PACKAGE_DIRECTORY}/inter/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/LICENSE-Inter.txt`);
}

void generateFonts();
