import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { LOGO } from "../src/ui/logo";

/** A `cornerRadius` of `null` leaves the background transparent. */
const ICONS = [
  { filePath: "assets/images/icon.png", sizePixels: 1024, markScale: 1, cornerRadius: 0 },
  {
    filePath: "assets/images/splash-icon.png",
    sizePixels: 512,
    markScale: 1,
    cornerRadius: LOGO.cornerRadius,
  },
  // Android masks an adaptive icon to its central two thirds.
  {
    filePath: "assets/images/adaptive-icon.png",
    sizePixels: 1024,
    markScale: 0.68,
    cornerRadius: null,
  },
  {
    filePath: "assets/images/notification-icon.png",
    sizePixels: 96,
    markScale: 1.35,
    cornerRadius: null,
  },
  {
    filePath: "dev/public/favicon.ico",
    sizePixels: 64,
    markScale: 1,
    cornerRadius: LOGO.cornerRadius,
  },
];

function createSvg(markScale: number, cornerRadius: number | null): string {
  const { backgroundColor, color, strokes } = LOGO;
  const paths = strokes.map(
    ({ path, width, opacity }) =>
      `<path d="${path}" stroke-width="${width}" stroke-opacity="${opacity}"/>`,
  );
  const background =
    cornerRadius === null
      ? ""
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${backgroundColor}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${background}
    <g transform="translate(50 50) scale(${markScale}) translate(-50 -50)"
      fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      ${paths.join("")}
    </g></svg>`;
}

for (const { filePath, sizePixels, markScale, cornerRadius } of ICONS) {
  const renderer = new Resvg(createSvg(markScale, cornerRadius), {
    fitTo: { mode: "width", value: sizePixels },
  });
  writeFileSync(filePath, renderer.render().asPng());
}
