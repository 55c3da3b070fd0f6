import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { ICON_FONTS } from "../components/ui/Icon";

export const FONT_ASSETS = {
  ...ICON_FONTS,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  NotoSansTC_500Medium: require("../assets/fonts/NotoSansTC_500Medium.ttf"),
  NotoSansTC_700Bold: require("../assets/fonts/NotoSansTC_700Bold.ttf"),
};
