import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "../../src/ui/appearance";

export function Divider(): ReactElement {
  return <View style={{ backgroundColor: useTheme().border, height: 1 }} />;
}
