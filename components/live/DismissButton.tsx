import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADII, TARGET_SIZES } from "../../src/ui/tokens";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

interface Props {
  /** What it dismisses, for its accessible name. */
  subject: string;
  color: string;
  onPress: () => unknown;
}

export function DismissButton({ subject, color, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={`${t("prompts.dismiss")}, ${subject}`}
      style={[styles.button, { backgroundColor: `${color}24` }]}
      onPress={onPress}
    >
      <Icon name="close" color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: RADII.tile - 2,
    justifyContent: "center",
    minHeight: TARGET_SIZES.standard,
    width: TARGET_SIZES.standard,
  },
});
