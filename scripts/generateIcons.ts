import { mkdirSync, writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { LOGO } from "../src/ui/logo";

const OUTPUT_DIRECTORY = "assets/images";

/** A `cornerRadius` of `null` leaves the background transparent. */
const ICONS = [
  { fileName: "icon.png", sizePixels: 1024, markScale: 1, cornerRadius: 0 },
  { fileName: "splash-icon.png", sizePixels: 512, markScale: 1, cornerRadius: LOGO.cornerRadius },
  // Android masks an adaptive icon to its central two thirds.
  { fileName: "adaptive-icon.png", sizePixels: 1024, markScale: 0.68, cornerRadius: null },
  { fileName: "notification-icon.png", sizePixels: 96, markScale: 1.35, cornerRadius: null },
];

function createSvg(markScale: number, cornerRadius: number | null): string {
  const { backgroundColor, color, tracePath, strokeWidth, dot } = LOGO;
  const background =
    cornerRadius === null
      ? ""
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${backgroundColor}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${background}
    <g transform="translate(50 50) scale(${markScale}) translate(-50 -50)">
      <path d="${tracePath}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
      <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${color}"/>
    </g></svg>`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { fileName, sizePixels, markScale, cornerRadius } of ICONS) {
  const renderer = new Resvg(createSvg(markScale, cornerRadius), {
    fitTo: { mode: "width", value: sizePixels },
  });
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, renderer.render().asPng());
}
