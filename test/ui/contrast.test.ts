import { DARK_THEME, LIGHT_THEME } from "../../src/ui/themes";

/** Relative luminance and contrast ratio as WCAG 2 defines them. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_THEME],
  ["dark", DARK_THEME],
])("the %s theme", (_name, theme) => {
  const tones = Object.values(theme.tones);
  const backgrounds = [
    theme.page,
    theme.sheet,
    theme.pageCircle,
    theme.surface,
    theme.inset,
    theme.border,
    ...tones.map((tone) => tone.tint),
  ];

  it.each([theme.text, theme.secondaryText, ...tones.map((tone) => tone.text)])(
    "keeps the text color %s at 4.5:1 on every background",
    (color) => {
      expect(backgrounds.filter((background) => getContrastRatio(color, background) < 4.5)).toEqual(
        [],
      );
    },
  );

  it.each(Object.entries(theme.tones))(
    "keeps text at 4.5:1 on the solid %s",
    (_tone, { solid, onSolid }) => {
      expect(getContrastRatio(onSolid, solid)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it("keeps the outline of an unchecked control at 3:1", () => {
    expect(getContrastRatio(theme.controlOutline, theme.surface)).toBeGreaterThanOrEqual(3);
  });
});
