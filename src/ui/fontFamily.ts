import subsetCharacters from "../../assets/fonts/NotoSansTC-characters.json";

const INTER_FAMILIES = {
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  heavy: "Inter_800ExtraBold",
};

export type FontWeight = keyof typeof INTER_FAMILIES;

const CHINESE_CHARACTERS = /[\u3000-\u9FFF\uFF00-\uFFEF]/g;

/**
 * Returns the bundled Chinese subset if it has every Chinese character of `text`. Any other text
 * takes Inter, which leaves all Chinese to the system font, so a typed name never mixes two weights.
 */
export function getFontFamily(weight: FontWeight, text = ""): string {
  const isInSubset = text
    .match(CHINESE_CHARACTERS)
    ?.every((character) => subsetCharacters.includes(character));
  if (!isInSubset) return INTER_FAMILIES[weight];
  return weight === "medium" ? "NotoSansTC_500Medium" : "NotoSansTC_700Bold";
}
